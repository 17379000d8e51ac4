import { listAttentionItems } from '@madang/domain/assistant/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, IconAction, MenuRow, RowGroup, Section } from '../../../components';
import { useRuntime, useSession } from '../../../src/hooks/useRuntime';
import { useText } from '../../../src/hooks/useText';
import { useNow } from '../../../src/hooks/useTime';
import { getTabRoute, openRoute } from '../../../src/utils/routes';

const COLLAPSED_ITEM_COUNT = 3;
const MAX_DISMISSED_KEY_COUNT = 500;

const getStudentRoute = (studentId) => ({ name: 'Student', params: { studentId } });
const getInvoiceRoute = (invoiceId) => ({ name: 'Invoice', params: { invoiceId } });
const getUnmarkedRoute = () => getTabRoute('DailyEntry', { filter: 'unmarked' });

/** `getRoute(recordId)` is the item's one action. */
const PRESENTATION_BY_TYPE = {
    missingAfterDropOff: {
        icon: 'account-alert-outline',
        tone: 'error',
        getRoute: getUnmarkedRoute,
    },
    longRide: {
        icon: 'bus-alert',
        tone: 'error',
        getRoute: (runId) => ({ name: 'Run', params: { runId } }),
    },
    notArrived: { icon: 'account-clock-outline', tone: 'error', getRoute: getStudentRoute },
    refundDue: { icon: 'cash-refund', tone: 'warning', getRoute: getInvoiceRoute },
    deletionRequest: {
        icon: 'delete-clock-outline',
        tone: 'neutral',
        getRoute: () => ({ name: 'Academy' }),
    },
    unansweredApplication: {
        icon: 'file-account-outline',
        tone: 'primary',
        getRoute: (applicationId) => ({ name: 'Application', params: { applicationId } }),
    },
    consecutiveAbsences: { icon: 'creation-outline', tone: 'primary', getRoute: getStudentRoute },
    frequentAbsences: { icon: 'creation-outline', tone: 'primary', getRoute: getStudentRoute },
    overdueTuition: { icon: 'wallet-outline', tone: 'warning', getRoute: getInvoiceRoute },
};

const AttentionRow = ({ item: { key, type, recordId, values } }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { sessionStore } = useRuntime();
    const { icon, tone, getRoute } = PRESENTATION_BY_TYPE[type];
    const title = t(`assistant.${type}.title`, values);

    const dismissItem = () =>
        sessionStore.setState(({ dismissedItemKeys }) => ({
            dismissedItemKeys: [...dismissedItemKeys, key].slice(-MAX_DISMISSED_KEY_COUNT),
        }));

    return (
        <MenuRow
            icon={icon}
            tone={tone}
            title={title}
            subtitle={t(`assistant.${type}.evidence`, values)}
            controls={
                <IconAction
                    icon="close"
                    size={18}
                    color="onSurfaceVariant"
                    label={t('assistant.dismiss', { title })}
                    onPress={dismissItem}
                />
            }
            onPress={() => openRoute(navigation, getRoute(recordId))}
        />
    );
};

const AttentionList = ({ facts }) => {
    const { t } = useText();
    const nowMs = useNow();
    const dismissedKeys = useSession((session) => session.dismissedItemKeys);
    const [isExpanded, setIsExpanded] = useState(false);
    const items = listAttentionItems({ ...facts, nowMs }).filter(
        ({ key }) => !dismissedKeys.includes(key),
    );
    const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
    const hiddenCount = items.length - visibleItems.length;

    if (items.length === 0) {
        return null;
    }
    return (
        <Section title={t('assistant.title')}>
            <RowGroup>
                {visibleItems.map((item) => (
                    <AttentionRow key={item.key} item={item} />
                ))}
                {hiddenCount > 0 && (
                    <Button
                        isSmall
                        variant="text"
                        label={t('assistant.showMore', { hiddenCount })}
                        onPress={() => setIsExpanded(true)}
                    />
                )}
            </RowGroup>
        </Section>
    );
};

export default AttentionList;
