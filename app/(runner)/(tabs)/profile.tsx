import type { ReactNode } from 'react';
import { OwnProfile } from '@/components/profile/OwnProfile';

export default function ProfileScreen(): ReactNode {
  return <OwnProfile isTab />;
}
