import { generateId } from '@madang/domain/ids';
import { MAX_STOP_COUNT } from '@madang/domain/shuttle/schemas';
import { applyStopAssignments, listStops, listStudentsAtStops } from '@madang/domain/shuttle/stops';
import map from 'lodash/map';
import unionBy from 'lodash/unionBy';
import { useState } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
    Button,
    Card,
    HintText,
    IconAction,
    Notice,
    Row,
    Section,
    TextField,
} from '../../../components';
import { useText } from '../../../src/hooks/useText';
import { SPACING } from '../../../src/theme';
import StopStudentsSheet from './StopStudentsSheet';

export const createStop = () => ({ id: generateId(), label: '' });

/** Edits the `stops` of `form`, and the `stopAssignments` that move `students` between them. */
const StopFields = ({ form, students: storedStudents, routes }) => {
    const { t, describeFailure } = useText();
    const { control } = form;
    const { fields, append, remove, swap } = useFieldArray({ control, name: 'stops' });
    const { field: assignments } = useController({ control, name: 'stopAssignments' });
    const [blockedStopId, setBlockedStopId] = useState(null);
    const [editedStop, setEditedStop] = useState(null);
    const students = applyStopAssignments(storedStudents, assignments.value);

    const renderStop = (field, index) => {
        const getStop = () => form.getValues(`stops.${index}`);
        const stopId = getStop().id;
        const names = map(listStudentsAtStops(students, [stopId]), 'name')
            .sort()
            .join(', ');
        const label = t('shuttle.stopNumber', { number: index + 1 });

        return (
            <Card key={field.id} style={styles.stop}>
                <TextField control={control} name={`stops.${index}.label`} label={label} />
                {names !== '' &&
                    (blockedStopId === stopId ? (
                        <Notice
                            tone="error"
                            message={describeFailure({ errorCode: 'stopInUse', names })}
                        />
                    ) : (
                        <HintText>{names}</HintText>
                    ))}
                <Row gap={null}>
                    <Row isFlexible style={styles.studentsButton}>
                        <Button
                            isSmall
                            variant="text"
                            icon="account-plus-outline"
                            label={t('students.title')}
                            aria-label={t('shuttle.stopStudents', { label })}
                            onPress={() =>
                                setEditedStop({ id: stopId, label: getStop().label || label })
                            }
                        />
                    </Row>
                    <IconAction
                        icon="arrow-up"
                        size={22}
                        label={t('shuttle.moveUp', { label })}
                        isDisabled={index === 0}
                        onPress={() => swap(index, index - 1)}
                    />
                    <IconAction
                        icon="arrow-down"
                        size={22}
                        label={t('shuttle.moveDown', { label })}
                        isDisabled={index === fields.length - 1}
                        onPress={() => swap(index, index + 1)}
                    />
                    <IconAction
                        icon="delete-outline"
                        size={22}
                        color="error"
                        label={t('shuttle.removeStop', { label })}
                        isDisabled={fields.length === 1}
                        onPress={() => (names === '' ? remove(index) : setBlockedStopId(stopId))}
                    />
                </Row>
            </Card>
        );
    };

    return (
        <Section title={t('shuttle.stopsInOrder')}>
            {fields.map(renderStop)}
            {fields.length < MAX_STOP_COUNT && (
                <Button
                    variant="accent"
                    icon="plus"
                    label={t('shuttle.addStop')}
                    onPress={() => append(createStop())}
                />
            )}
            {editedStop && (
                <StopStudentsSheet
                    stop={editedStop}
                    allStops={[...listStops(routes), ...form.getValues('stops')]}
                    students={students}
                    onAssign={(assignment) =>
                        assignments.onChange(unionBy([assignment], assignments.value, 'studentId'))
                    }
                    onClose={() => setEditedStop(null)}
                />
            )}
        </Section>
    );
};

const styles = StyleSheet.create({
    stop: { paddingBottom: SPACING.xs },
    studentsButton: { marginLeft: -SPACING.md },
});

export default StopFields;
