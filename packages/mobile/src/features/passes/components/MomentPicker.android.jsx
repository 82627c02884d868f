import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfToday } from 'date-fns/startOfToday';
import { useEffect, useState } from 'react';

/** Android has one dialog for the day and another for the time. */
function openDialogs({ initial, onPick, onClose }) {
  const ask = (options, next) =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, picked) => next(picked),
      onDismiss: onClose,
      onError: onClose,
    });
  ask({ mode: 'date', value: initial, minimumDate: startOfToday() }, (day) =>
    ask({ mode: 'time', value: day, is24Hour: true }, onPick),
  );
}

export function MomentPicker(props) {
  // Opening a dialog again on a redraw would undo what has been chosen in it.
  const [firstProps] = useState(props);
  useEffect(() => openDialogs(firstProps), [firstProps]);
  return null;
}
