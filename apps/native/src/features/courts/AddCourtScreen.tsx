import {
  addCourtSchema,
  COURT_KIND_LABELS,
  DUPLICATE_COURT_WARNING_KM,
  UserFacingError,
  type CourtKind,
} from '@jabstep/shared';
import { useMemo } from 'react';
import { useActionCaller, useSearchQuery, useTask } from '../../lib/data/actions';
import { useDiscardGuard, useForm } from '../../lib/forms';
import { requestPrecisePosition, useDeviceLocation } from '../../lib/location';
import type { ScreenProps } from '../../lib/routes';
import { useServices, type MapRegion } from '../../lib/services';
import { useOwnPlayer } from '../../lib/session';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/Choices';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { TextField } from '../../ui/TextField';
import { MapFrame } from '../map/MapFrame';
import { CourtPin } from '../map/Pins';
import { createRegionAround } from '../map/regions';
import { CityField } from '../player/CityField';
import { useSuggestedCourts } from './useSuggestedCourts';

const WORLD_REGION: MapRegion = { lat: 25, lng: 0, latDelta: 100, lngDelta: 160 };
const PICKER_RADIUS_KM = 0.5;

interface CourtFormValues {
  lat: number | undefined;
  lng: number | undefined;
  name: string;
  kind: CourtKind;
  city: string;
}

export function AddCourtScreen({ navigation }: ScreenProps<'AddCourt'>) {
  const { device } = useServices();
  const callAction = useActionCaller();
  const initialValues: CourtFormValues = {
    lat: undefined,
    lng: undefined,
    name: '',
    kind: 'park',
    city: useOwnPlayer().homeCity,
  };
  const form = useForm({
    schema: addCourtSchema,
    initialValues,
    async onSubmit(input) {
      await callAction('addCourt', input);
      device.showToast('Court added');
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  const { position } = useDeviceLocation();
  const suggestedCourt = useSuggestedCourts().data?.courts[0];
  const mapCenter = position ?? suggestedCourt;
  const region = useMemo(
    () => (mapCenter ? createRegionAround(mapCenter, PICKER_RADIUS_KM) : WORLD_REGION),
    [mapCenter],
  );
  const positioning = useTask(async () => {
    const currentPosition = await requestPrecisePosition();
    if (!currentPosition)
      throw new UserFacingError(
        'Your phone gave no precise location. Tap the spot on the map instead.',
      );
    form.setFields(currentPosition);
  });

  const { lat, lng } = form.values;
  const spot = lat === undefined || lng === undefined ? null : { lat, lng };
  const duplicate = useSearchQuery('findCourts', spot).data?.courts.find(
    ({ distanceKm }) => distanceKm !== null && distanceKm <= DUPLICATE_COURT_WARNING_KM,
  );

  return (
    <Screen
      title="Add a court"
      footer={<SubmitButton form={form} label={duplicate ? 'Add anyway' : 'Add court'} />}
    >
      <Field
        label="Where is it?"
        hint="Tap the map. Everyone will see this exact spot, so do not add a home."
        error={form.fields.lat.error}
      >
        <MapFrame
          targetRegion={region}
          markers={
            spot ? [{ id: 'spot', location: spot, label: 'New court', content: <CourtPin /> }] : []
          }
          onPress={form.setFields}
        />
      </Field>
      <Button
        label="I am standing on it"
        icon="crosshairs-gps"
        variant="outline"
        size="small"
        isBusy={positioning.isPending}
        onPress={positioning.mutate}
      />
      {duplicate && (
        <Notice
          color="ball"
          message={`${duplicate.name} is already listed within 75 m of this spot.`}
          action={
            <Button
              label="View"
              variant="outline"
              size="small"
              onPress={() => navigation.push('Court', { courtId: duplicate.id })}
            />
          }
        />
      )}
      <TextField label="Court name" autoCapitalize="words" {...form.fields.name} />
      <ChoiceField label="Kind" options={COURT_KIND_LABELS} {...form.fields.kind} />
      <CityField label="City" {...form.fields.city} />
    </Screen>
  );
}
