import { joinDetails } from '@madang/domain/formatters';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';

import { OptionSheet } from '../../../components';
import { useText } from '../../../src/hooks/useText';
import { listStudentOptions } from '../../options';

/** Selects the `students` who are picked up at `stop`. `onAssign` receives `{ studentId, stopId }`. */
const StopStudentsSheet = ({ stop, allStops, students, onAssign, onClose }) => {
    const text = useText();
    const { t } = text;
    const stopsById = keyBy(allStops, 'id');
    const studentsById = keyBy(students, 'id');
    const selectedIds = map(
        students.filter(({ shuttleStopId }) => shuttleStopId === stop.id),
        'id',
    );

    const addCurrentStop = (option) => {
        const { contacts, shuttleStopId } = studentsById[option.value];
        return {
            ...option,
            description: joinDetails(contacts[0]?.name, stopsById[shuttleStopId]?.label),
        };
    };

    return (
        <OptionSheet
            title={t('shuttle.stopStudents', { label: stop.label })}
            options={listStudentOptions(students, text).map(addCurrentStop)}
            emptyMessage={t('students.empty')}
            value={selectedIds}
            onSelect={(studentId) =>
                onAssign({ studentId, stopId: selectedIds.includes(studentId) ? null : stop.id })
            }
            onClose={onClose}
        />
    );
};

export default StopStudentsSheet;
