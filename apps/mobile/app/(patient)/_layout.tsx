export { PatientLayout as default } from '@/features/navigation/patient-layout';

export const unstable_settings = { anchor: '(tabs)' };
