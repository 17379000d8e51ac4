import map from 'lodash/map';
import uniq from 'lodash/uniq';
import without from 'lodash/without';
import xor from 'lodash/xor';

import { ChoiceRow, NameBadge, RowGroup, Section } from '../../../components';
import { useText } from '../../../src/hooks/useText';

const RiderGroup = ({
    group: { time, students },
    direction,
    getExclusionReason,
    value,
    onChange,
}) => {
    const { t } = useText();
    const availableIds = map(students, 'id').filter((id) => !getExclusionReason(id));
    const isAllSelected = availableIds.every((id) => value.includes(id));
    const toggleAll = () =>
        onChange(
            isAllSelected ? without(value, ...availableIds) : uniq([...value, ...availableIds]),
        );

    return (
        <Section
            title={
                time ? t(`shuttle.groupTitles.${direction}`, { time }) : t('today.noClassForChild')
            }
        >
            <RowGroup>
                {availableIds.length > 1 && (
                    <ChoiceRow
                        title={t('shuttle.wholeGroup')}
                        titleColor="primary"
                        isSelected={isAllSelected}
                        onPress={toggleAll}
                    />
                )}
                {students.map(({ id, name, stopLabel }) => (
                    <ChoiceRow
                        key={id}
                        leading={<NameBadge name={name} />}
                        title={name}
                        subtitle={
                            getExclusionReason(id)
                                ? t(`shuttle.exclusionReasons.${getExclusionReason(id)}`)
                                : stopLabel
                        }
                        subtitleColor={getExclusionReason(id) ? 'warning' : undefined}
                        isSelected={value.includes(id)}
                        isDisabled={getExclusionReason(id) === 'inOtherRun' && !value.includes(id)}
                        onPress={() => onChange(xor(value, [id]))}
                    />
                ))}
            </RowGroup>
        </Section>
    );
};

/** Selects riders among `groups`. `getExclusionReason(studentId)` says why one is not expected to ride. */
const RiderPicker = ({ groups, ...groupProps }) => {
    const { t } = useText();
    if (groups.length === 0) {
        return <RowGroup emptyMessage={t('shuttle.noStudentsOnRoute')} />;
    }
    return groups.map((group) => <RiderGroup key={group.time} group={group} {...groupProps} />);
};

export default RiderPicker;
