import type { ReactNode } from 'react';

import { Body } from '@/components/page/Body';
import { Screen } from '@/components/page/Screen';
import { TopBar } from '@/components/page/TopBar';
import { AboutSection } from '@/components/settings/AboutSection';
import { BackupSection } from '@/components/settings/BackupSection';
import { NotificationSection } from '@/components/settings/NotificationSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { Columns } from '@/components/ui/Columns';
import { useGarage } from '@/context/GarageContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useLayout } from '@/hooks/useLayout';

import type { ScreenProps } from '../routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { settings, actions } = useGarage();
  const { systemSettings } = useServices();
  const { isTablet } = useLayout();
  const toast = useToast();

  return (
    <Screen>
      <TopBar title="Settings" />
      <Body wide>
        <Columns
          sideBySide={isTablet}
          first={
            <>
              <NotificationSection onOpenSettings={systemSettings.open} />
              <BackupSection onRestore={() => navigation.navigate('Restore')} />
            </>
          }
          second={
            <>
              <PrivacySection
                crashReports={settings.crashReports}
                onChange={async (crashReports) =>
                  toast.outcome(await actions.changeSettings({ crashReports }))
                }
              />
              <AboutSection />
            </>
          }
        />
      </Body>
    </Screen>
  );
}
