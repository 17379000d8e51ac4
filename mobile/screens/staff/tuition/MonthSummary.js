import { addMonths } from '@madang/domain/dates';
import { isInvoiceOpen } from '@madang/domain/tuition/invoices';
import map from 'lodash/map';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { View } from 'react-native';

import {
    AppText,
    Card,
    HintText,
    LiveContent,
    MonthPager,
    Row,
    SegmentBar,
    StatusPill,
} from '../../../components';
import { queryCollectedByMonth, queryMonthTotals } from '../../../src/api/tuition';
import { useMembership } from '../../../src/hooks/useMembership';
import { usePreviousData, useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { RADII, useStyles } from '../../../src/theme';

const CHART_MONTH_COUNT = 6;
const CHART_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;

const CollectionChart = ({ history }) => {
    const { formatKrw, formatMonth } = useText();
    const styles = useStyles(createStyles);
    const highestKrw = Math.max(1, ...map(history, 'collectedKrw'));

    return (
        <View style={styles.chart}>
            {history.map(({ month, collectedKrw }, index) => (
                <View
                    key={month}
                    accessible
                    aria-label={`${formatMonth(month)} ${formatKrw(collectedKrw)}`}
                    style={styles.column}
                >
                    <View
                        style={[
                            styles.bar,
                            index === history.length - 1 && styles.selectedBar,
                            {
                                height: Math.max(
                                    MIN_BAR_HEIGHT,
                                    (CHART_HEIGHT * collectedKrw) / highestKrw,
                                ),
                            },
                        ]}
                    />
                    <HintText variant="caption" allowFontScaling={false}>
                        {Number(month.slice(5))}
                    </HintText>
                </View>
            ))}
        </View>
    );
};

const Totals = ({ totals: { collectedKrw, outstandingKrw, overdueKrw }, history }) => {
    const { t, formatKrw } = useText();
    const styles = useStyles(createStyles);
    const billedKrw = collectedKrw + outstandingKrw;
    return (
        <>
            <Row isWrapping>
                <View style={styles.collected}>
                    <HintText>{t('tuition.collected')}</HintText>
                    <AppText variant="figure" isCompact>
                        {formatKrw(collectedKrw)}
                    </AppText>
                    <HintText>{t('tuition.ofBilled', { amountKrw: billedKrw })}</HintText>
                </View>
                <CollectionChart history={history} />
            </Row>
            <SegmentBar
                total={billedKrw}
                segments={[
                    { value: collectedKrw, color: 'success' },
                    { value: overdueKrw, color: 'error' },
                ]}
            />
            <Row isWrapping>
                <StatusPill
                    tone={outstandingKrw > 0 ? 'warning' : 'neutral'}
                    label={t('tuition.outstanding', { amountKrw: outstandingKrw })}
                />
                <StatusPill
                    tone={overdueKrw > 0 ? 'error' : 'neutral'}
                    label={t('tuition.overdue', { amountKrw: overdueKrw })}
                />
            </Row>
        </>
    );
};

/** The month's totals. They are read again whenever the live `invoices` change in a way that affects them. */
const MonthSummary = ({ month, onMonthChange, invoices }) => {
    const { academyId } = useMembership();
    const styles = useStyles(createStyles);
    const revision = [
        invoices.filter(isInvoiceOpen).length,
        sumBy(
            invoices.filter(({ status }) => status === 'paid'),
            'amountKrw',
        ),
        sumBy(invoices, 'refundedKrw'),
    ];
    const months = range(1 - CHART_MONTH_COUNT, 1).map((offset) => addMonths(month, offset));
    const subscription = usePreviousData(
        useSubscription({
            totals: queryMonthTotals(academyId, { month, today: useToday(), revision }),
            history: queryCollectedByMonth(academyId, { months, revision }),
        }),
    );

    return (
        <Card>
            <MonthPager month={month} onChange={onMonthChange} />
            <LiveContent
                subscription={subscription}
                placeholder={<View style={styles.placeholder} />}
            >
                {(data) =>
                    data.totals.month === month ? (
                        <Totals {...data} />
                    ) : (
                        <View style={styles.placeholder} />
                    )
                }
            </LiveContent>
        </Card>
    );
};

const createStyles = (colors) => ({
    collected: { flexGrow: 1, maxWidth: '100%' },
    chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
    column: { alignItems: 'center', gap: 2 },
    bar: { width: 16, borderRadius: 5, backgroundColor: colors.primaryOutline },
    selectedBar: { backgroundColor: colors.primary },
    placeholder: {
        height: 120,
        borderRadius: RADII.control,
        backgroundColor: colors.neutralContainer,
    },
});

export default MonthSummary;
