import { MINUTE_MS } from '@madang/domain/dates';
import map from 'lodash/map';
import uniq from 'lodash/uniq';
import { useState } from 'react';

import { ActionBar, Button, LiveContent, MenuRow, Notice, RowGroup, Sheet } from '../../components';
import { useAction } from '../../src/hooks/useAction';
import { useCalendarExport } from '../../src/hooks/useCalendarExport';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useText } from '../../src/hooks/useText';
import { useToastMessage } from '../../src/hooks/useToastMessage';

const CalendarExportSheet = ({ onClose }) => {
    const { t } = useText();
    const { calendar, device } = useRuntime();
    const displayToast = useToastMessage();
    const { subscription, exportEvents } = useCalendarExport();
    const [isDenied, setIsDenied] = useState(false);
    const action = useAction((_firebase, events) => exportEvents(events), {
        needsConnection: false,
        timeoutMs: MINUTE_MS,
        onSuccess: () => {
            displayToast(t('calendar.exported'));
            onClose();
        },
    });

    const requestExport = async () => {
        const isGranted = await calendar.requestPermission();
        setIsDenied(!isGranted);
        if (isGranted) {
            await action.run(subscription.data.events);
        }
    };

    return (
        <Sheet
            title={t('calendar.title')}
            message={t('calendar.hint')}
            onClose={onClose}
            footer={
                <ActionBar
                    action={action}
                    label={t('calendar.export')}
                    isDisabled={!subscription.data}
                    onPress={requestExport}
                />
            }
        >
            <LiveContent subscription={subscription} isInline>
                {({ events }) => (
                    <RowGroup>
                        <MenuRow
                            icon="calendar-sync-outline"
                            tone="primary"
                            title={t('calendar.classCount', { count: events.length })}
                            subtitle={uniq(map(events, 'title')).join(', ')}
                            subtitleLineCount={3}
                        />
                    </RowGroup>
                )}
            </LiveContent>
            {isDenied && <Notice message={t('calendar.denied')} />}
            {isDenied && (
                <Button
                    variant="secondary"
                    label={t('common.openSystemSettings')}
                    onPress={device.openSettings}
                />
            )}
        </Sheet>
    );
};

export default CalendarExportSheet;
