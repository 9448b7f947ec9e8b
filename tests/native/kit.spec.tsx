import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { canOpenURL, openURL } from 'expo-linking';
import { Platform, TextInput } from 'react-native';
import { CallGuardianButton } from '../../components/calling/CallGuardianButton';
import { FormSheet, MomentField, TextField, useForm } from '../../components/kit';
import { fill, press, renderPart, serverForTests } from '../support/native';

const server = serverForTests();

function NameSheet({ onSubmit = jest.fn(), onClose = jest.fn() }) {
  const form = useForm({ initial: { name: '', room: '12' }, onSubmit });
  return (
    <FormSheet form={form} title="Test sheet" startAt="name" onClose={onClose}>
      <TextField label="Name" {...form.field('name')} />
    </FormSheet>
  );
}

it('opens the dialer, and says so where there is none', async () => {
  const guardian = { guardianName: 'Test Guardian', guardianPhone: '+12025550143' };
  await renderPart(await server.newFacility(), <CallGuardianButton patient={guardian} />);
  await press('Call Guardian');
  expect(openURL).toHaveBeenCalledWith('tel:+12025550143');

  jest.mocked(canOpenURL).mockResolvedValueOnce(false);
  await press('Call Guardian');
  await screen.findByText(/Calling not available/);
  expect(openURL).toHaveBeenCalledTimes(1);
});

it('submits once for two quick taps, with only what changed', async () => {
  const onSubmit = jest.fn(async () => undefined);
  await renderPart(await server.newFacility(), <NameSheet onSubmit={onSubmit} />);
  await fill('Name', 'Test Patient');
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(save)));
  expect(onSubmit.mock.calls).toEqual([[{ name: 'Test Patient', room: '12' }, { name: 'Test Patient' }]]);
});

it('focuses the first field of a sheet, afresh on Android so that the keyboard rises', async () => {
  const { focus, blur } = jest.mocked(TextInput.prototype);
  for (const method of [focus, blur]) method.mockClear();
  await renderPart(await server.newFacility(), <NameSheet />);
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
  expect(blur).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('asks before a sheet drops typed text', async () => {
  const onClose = jest.fn();
  await renderPart(await server.newFacility(), <NameSheet onClose={onClose} />);
  await fill('Name', 'Test Patient');
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Name').props.value).toBe('Test Patient');
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalled();
});

it('picks a moment on the facility’s clock, whatever the phone’s zone', async () => {
  const onChange = jest.fn();
  const admin = await server.newFacility({ timeZone: 'Asia/Tokyo' });
  await renderPart(admin, <MomentField label="Time" value="2026-03-01T23:30:00.000Z" onChange={onChange} />);
  const timestamp = Date.parse('2026-03-02T07:15Z');
  for (const picker of ['Date', 'Time']) {
    const module = jest.requireMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`);
    module.open.mockResolvedValue({ action: `${picker.toLowerCase()}SetAction`, timestamp, utcOffset: 0 });
  }

  await press('Time, 2 Mar 2026, 08:30');
  if (Platform.OS === 'ios')
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker' as never), 'change', { nativeEvent: { timestamp } });
  expect(onChange.mock.calls).toEqual([['2026-03-01T22:15:00.000Z']]);
});
