import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import Button from '../../components/controls/Button';
import Sheet from '../../components/sheets/Sheet';
import { useText } from '../hooks/useText';

const DEFAULT_TIME = '15:00';

/** The library edits a `Date`. In UTC, the phone's zone and DST cannot shift its time of day. */
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' };

const toDate = (time) => new Date(`2001-01-01T${time}:00Z`);

const toTime = (date) => date.toISOString().slice(11, 16);

/** Uses the imperative API, because the library's component reopens when a callback changes. */
const TimeDialog = ({ initialTime, onConfirm, onClose }) => {
    const confirmTime = useEffectEvent(onConfirm);
    const closeDialog = useEffectEvent(onClose);

    useEffect(() => {
        DateTimePickerAndroid.open({
            ...PICKER_OPTIONS,
            value: toDate(initialTime),
            onValueChange: (_event, date) => confirmTime(toTime(date)),
            onDismiss: () => closeDialog(),
            onError: () => closeDialog(),
        });
        return () => {
            DateTimePickerAndroid.dismiss(PICKER_OPTIONS.mode);
        };
    }, [initialTime]);

    return null;
};

const TimeSheet = ({ title, initialTime, onConfirm, onClose }) => {
    const { t, language } = useText();
    const theme = useTheme();
    const [time, setTime] = useState(initialTime);

    return (
        <Sheet
            title={title}
            footer={<Button label={t('common.done')} onPress={() => onConfirm(time)} />}
            onClose={onClose}
        >
            <DateTimePicker
                {...PICKER_OPTIONS}
                display="spinner"
                locale={language}
                themeVariant={theme.dark ? 'dark' : 'light'}
                value={toDate(time)}
                onValueChange={(_event, date) => setTime(toTime(date))}
                style={styles.spinner}
            />
        </Sheet>
    );
};

/** Picks an `HH:mm` time, and is open for as long as it is mounted. `value` may be empty. */
const TimePicker = ({ title, value, onSelect, onClose }) => {
    const Picker = Platform.OS === 'android' ? TimeDialog : TimeSheet;
    const handleConfirm = (time) => {
        onClose();
        onSelect(time);
    };

    return (
        <Picker
            title={title}
            initialTime={value || DEFAULT_TIME}
            onConfirm={handleConfirm}
            onClose={onClose}
        />
    );
};

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });

export default TimePicker;
