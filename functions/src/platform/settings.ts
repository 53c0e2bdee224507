import { defineSecret, defineString } from 'firebase-functions/params';

export const smtpUrl = defineSecret('SMTP_URL');
export const cursorSecret = defineSecret('CURSOR_SECRET');
export const mailFrom = defineString('MAIL_FROM');
export const supportEmail = defineString('SUPPORT_EMAIL');
export const linkUrl = defineString('LINK_URL');
export const avatarUrl = defineString('AVATAR_URL');
export const appStoreUrl = defineString('APP_STORE_URL');
export const appleTeamId = defineString('APPLE_TEAM_ID');
export const androidCertificateSha256 = defineString('ANDROID_CERTIFICATE_SHA256');
