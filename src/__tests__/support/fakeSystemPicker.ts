import { useEffect } from 'react';

import { fakeScreenTime } from './fakeScreenTime';

/** Apple's picker sheet. It draws nothing: tests answer it with `pickInSystemPicker`. */
export default function FakeSystemPicker(props) {
  useEffect(() => {
    fakeScreenTime.picker = props;
    return () => {
      fakeScreenTime.picker = null;
    };
  });
  return null;
}
