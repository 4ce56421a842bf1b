export { LicenseNoticesScreen as default } from '@/screens/license-notices';
