import localFont from 'next/font/local';

// next/font resolves only literal paths that are relative to this file.

export const bebasNeue = localFont({
  src: '../../../../node_modules/@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf',
  variable: '--font-bebas-neue',
});

export const montserrat = localFont({
  src: '../../../../node_modules/@expo-google-fonts/montserrat/900Black_Italic/Montserrat_900Black_Italic.ttf',
  variable: '--font-montserrat',
});

export const oxanium = localFont({
  src: [
    {
      path: '../../../../node_modules/@expo-google-fonts/oxanium/500Medium/Oxanium_500Medium.ttf',
      weight: '500',
    },
    {
      path: '../../../../node_modules/@expo-google-fonts/oxanium/700Bold/Oxanium_700Bold.ttf',
      weight: '700',
    },
  ],
  variable: '--font-oxanium',
});
