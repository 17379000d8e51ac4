import { formatPhone } from '@madang/domain/formatters';

import { CallButton, ListRow, Notice, RowGroup, Sheet } from '../../../components';
import { useText } from '../../../src/hooks/useText';

const RiderSheet = ({ student, onClose }) => {
    const { t } = useText();
    return (
        <Sheet title={student.name} onClose={onClose}>
            {student.careNote !== '' && <Notice icon="medical-bag" message={student.careNote} />}
            <RowGroup emptyMessage={t('students.noGuardians')}>
                {student.contacts.map(({ name, phone }) => (
                    <ListRow
                        key={`${name}/${phone}`}
                        title={name}
                        subtitle={formatPhone(phone)}
                        controls={<CallButton name={name} phone={phone} />}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
};

export default RiderSheet;
