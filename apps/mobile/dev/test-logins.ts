import type { IconName } from '@/components';

interface TestLogin {
  email: string;
  description: string;
  icon: IconName;
}

/** The accounts that the dev server seeds. The stand-ins for Apple and Google offer them. */
export const testLogins: TestLogin[] = [
  { email: 'patient@salbei.example', description: 'Patient', icon: 'person-outline' },
  { email: 'practice@salbei.example', description: 'Practice', icon: 'medkit-outline' },
  { email: 'midwife@salbei.example', description: 'Midwife', icon: 'heart-outline' },
];
