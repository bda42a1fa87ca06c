import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';

export function TaskProgress({ label, store }: { label: string; store: StoreApi<number> }): ReactNode {
  return (
    <Card>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={useStore(store)} />
    </Card>
  );
}
