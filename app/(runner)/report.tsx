import { targetRefSchema } from '@lamppost/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReportForm } from '@/components/moderation/ReportForm';

export default function ReportScreen(): ReactNode {
  const target = targetRefSchema.safeParse(useLocalSearchParams()).data;
  return target ? <ReportForm key={target.id} target={target} /> : <Redirect href="/" />;
}
