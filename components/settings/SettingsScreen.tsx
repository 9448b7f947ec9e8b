import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LANGUAGES } from '../../core/languages';
import { setPreferences, usePreferences } from '../../lib/preferences';
import { useFacility, useSession, useStaff } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { languageName } from '../accounts/languageName';
import { PasswordSheet } from '../accounts/PasswordSheet';
import { zoneInWords } from '../accounts/TimeZoneField';
import { ShiftSettings } from '../alerts/ShiftSettings';
import { CatalogueNotice } from '../drugs/CatalogueNotice';
import { Chips, Row, RowGroup, Screen, Section, OnOffSetting, Text } from '../kit';
import { ReminderSettings } from '../medicines/ReminderSettings';
import { SignOutButton } from '../offline/SignOutButton';
import { VitalSettings } from '../vitals/VitalSettings';
import { FacilitySheet } from './FacilitySheet';

function Account(): ReactNode {
  const { t } = useWording();
  const { name, role, authSubject } = useStaff();
  const hasPassword = useSession().me?.hasPassword;
  const [editing, setEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="person-circle-outline"
          title={name}
          detail={`${t(`settings.staff.roles.${role}`)} · ${authSubject}`}
        />
        <Row
          icon="key-outline"
          title={t(hasPassword ? 'accounts.newPassword.change' : 'accounts.newPassword.set')}
          onPress={() => setEditing(true)}
        />
      </RowGroup>
      <SignOutButton />
      {editing && <PasswordSheet onClose={() => setEditing(false)} />}
    </>
  );
}

function FacilityRows(): ReactNode {
  const { t } = useWording();
  const { name, timeZone } = useFacility();
  const isAdmin = useStaff().role === 'admin';
  const [editing, setEditing] = useState(false);
  return (
    <Section title={t('settings.facility.title')}>
      <RowGroup>
        <Row
          icon="business-outline"
          title={name}
          detail={`${t('accounts.timeZone.label')}: ${zoneInWords(timeZone)}`}
          onPress={isAdmin ? () => setEditing(true) : undefined}
        />
        {isAdmin && (
          <Row
            icon="people-outline"
            title={t('settings.staff.title')}
            detail={t('settings.staff.summary')}
            onPress={() => router.push('/staff')}
          />
        )}
        {isAdmin && (
          <Row
            icon="archive-outline"
            title={t('patients.archive.title')}
            detail={t('settings.restoreSummary')}
            onPress={() => router.push('/patients/deleted')}
          />
        )}
        <Row icon="book-outline" title={t('allergies.drugs.lookUp')} onPress={() => router.push('/drugs')} />
      </RowGroup>
      {editing && <FacilitySheet onClose={() => setEditing(false)} />}
    </Section>
  );
}

function DevicePreferences(): ReactNode {
  const { t } = useWording();
  const preferences = usePreferences();
  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <Chips
          label={t('settings.language')}
          className="p-4"
          options={LANGUAGES.map((value) => ({ value, label: languageName(value) }))}
          value={preferences.language}
          onChange={(language) => setPreferences({ language })}
        />
        <OnOffSetting
          label={t('settings.largerText')}
          hint={t('settings.largerTextHint')}
          value={preferences.largerText}
          onChange={(largerText) => setPreferences({ largerText })}
        />
        <Row disabled icon="mic-outline" title={t('settings.voiceEntry')} />
      </RowGroup>
    </Section>
  );
}

function About(): ReactNode {
  const { t } = useWording();
  return (
    <Section title={t('settings.about.title')}>
      <View className="gap-2 px-1">
        <Text bold>
          {t('settings.about.version', { product: t('common.product'), version: Constants.expoConfig?.version ?? '' })}
        </Text>
        <Text size="caption" color="muted">
          {t('settings.about.limits')}
        </Text>
        <Text size="caption" color="muted">
          {t('settings.about.delivery')}
        </Text>
      </View>
      <CatalogueNotice />
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('settings.title')}>
      <Account />
      <FacilityRows />
      <ShiftSettings />
      <ReminderSettings />
      <VitalSettings />
      <DevicePreferences />
      <About />
    </Screen>
  );
}
