import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { AxiosError } from 'axios';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { DateTimeInput } from '@/components/form/DateTimeInput';
import { download, http } from '@/services/http.service';
import { useFeedback } from '@/store/feedback.store';
import { openApp, sees, server, tap } from './app';

jest.mock('expo-image-picker');

const transport = http.defaults.adapter;
const heic = { uri: 'file:///IMG_1.HEIC', width: 6048, height: 8064 };

test('a large HEIC photo is sent as a smaller JPEG, by its address, through XMLHttpRequest', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [heic] });
  await openApp('resident', '/requests/new');
  await tap('Library');
  await screen.findByLabelText('Remove photo 1');
  expect(ImageManipulator.manipulate.mock.results[0].value.resize).toHaveBeenCalledWith({
    height: 4096,
  });
  expect(append).toHaveBeenCalledWith('file', {
    uri: expect.stringMatching(/^file:.*\.jpeg$/),
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
  expect(transport).toBe('xhr');
});

test.each([
  ['Camera', 'camera'],
  ['Library', 'photos'],
])('a refused %s is explained, with a way to Settings', async (source, thing) => {
  Linking.openSettings.mockClear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('User rejected permissions'));
  await openApp('resident', '/requests/new');
  await tap(source);
  await sees(`Verandah can't use your ${thing}`);
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('a picker chosen from a sheet opens only once the sheet has gone', async () => {
    let sheetsOpen;
    ImagePicker.launchImageLibraryAsync.mockImplementation(async () => {
      sheetsOpen = useFeedback.getState().modalCount;
      return { assets: [heic] };
    });
    await openApp('resident', '/profile');
    await tap('Add a photo');
    await tap('Choose from library');
    await waitFor(() => expect(server.accounts.members[0].photoUrl).not.toBeNull());
    expect(sheetsOpen).toBe(0);
  });
}

test.each([
  ['date', '2027-10-02', '2027-10-03T12:00Z', '2027-10-03'],
  ['time', '09:00', '2000-01-01T02:30Z', '02:30'],
])(
  "the %s picker gives what it showed, whatever the phone's zone",
  async (mode, from, turnedTo, to) => {
    const onChange = jest.fn();
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    const props = { mode, label: 'When', value: from, invalid: false, onChange };
    renderRouter({ index: () => <DateTimeInput {...props} /> });
    await tap(/When/);
    const picker = await waitFor(
      () => openDialog.mock.lastCall?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props
    );
    expect(picker).toMatchObject({ mode, timeZoneName: 'UTC' });
    act(() => picker.onValueChange({}, new Date(turnedTo)));
    if (Platform.OS === 'ios') await tap('Done');
    expect(onChange).toHaveBeenCalledWith(to);
  }
);

test("a refused download gives the server's reason", async () => {
  const refusal = JSON.stringify({ code: 'not_found', message: "That isn't available" });
  http.defaults.adapter = async config => {
    const data = Uint8Array.from(Buffer.from(refusal)).buffer;
    const headers = { 'content-type': 'application/json' };
    throw new AxiosError('', undefined, config, undefined, { status: 404, headers, data, config });
  };
  await expect(download('/files/1')).rejects.toThrow("That isn't available");
});
