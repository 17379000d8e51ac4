import { LANGUAGES } from '@madang/domain/languages';
import { useState } from 'react';

import { MenuRow, OptionSheet, RowGroup, Section } from '../../components';
import { usePreferences, useRuntime } from '../../src/hooks/useRuntime';
import { useSheet } from '../../src/hooks/useSheet';
import { useText } from '../../src/hooks/useText';
import CalendarExportSheet from './CalendarExportSheet';
import NotificationSettingsSheet from './NotificationSettingsSheet';

const PreferenceRow = ({ name, icon, values }) => {
    const { t } = useText();
    const { preferencesStore } = useRuntime();
    const selectedValue = usePreferences((preferences) => preferences[name]);
    const [isOpen, setIsOpen] = useState(false);
    const title = t(`settings.${name}.title`);
    const getLabel = (value) => t(`settings.${name}.${value ?? 'system'}`);

    return (
        <>
            <MenuRow
                icon={icon}
                title={title}
                subtitle={getLabel(selectedValue)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionSheet
                    title={title}
                    options={values.map((value) => ({ value, label: getLabel(value) }))}
                    value={selectedValue}
                    onSelect={(value) => preferencesStore.setState({ [name]: value })}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

const PreferencesSection = () => {
    const { t } = useText();
    const sheet = useSheet();
    return (
        <Section title={t('settings.preferences')}>
            <RowGroup>
                <MenuRow
                    icon="bell-outline"
                    title={t('settings.notifications')}
                    onPress={() => sheet.open('notifications')}
                />
                <MenuRow
                    icon="calendar-export-outline"
                    title={t('calendar.title')}
                    onPress={() => sheet.open('calendar')}
                />
                <PreferenceRow name="language" icon="translate" values={[null, ...LANGUAGES]} />
                <PreferenceRow
                    name="appearance"
                    icon="theme-light-dark"
                    values={['system', 'light', 'dark']}
                />
            </RowGroup>
            {sheet.name === 'notifications' && <NotificationSettingsSheet onClose={sheet.close} />}
            {sheet.name === 'calendar' && <CalendarExportSheet onClose={sheet.close} />}
        </Section>
    );
};

export default PreferencesSection;
