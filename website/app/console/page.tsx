import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { ReportQueue } from '../../components/reports/ReportQueue';

export const metadata: Metadata = { title: 'Reports' };

export default function ReportsPage(): ReactNode {
  return <ReportQueue />;
}
