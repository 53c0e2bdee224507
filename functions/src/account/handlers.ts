export { requestPasswordReset, sendVerificationMail } from './authMail';
export { reportCrash } from './crashReports';
export { exportData } from './dataExport';
export { deleteAccount } from './deletion';
