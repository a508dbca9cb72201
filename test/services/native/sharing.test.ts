import Share from 'react-native-share';
import { sharing } from '../../../src/services/native/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares a file URL with its type, and accepts a cancellation', async () => {
  jest
    .mocked(Share.open)
    .mockResolvedValue({ success: false, dismissedAction: true, message: '' });

  await sharing.shareFile('/cache/exports/summary.csv', 'text/csv');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/summary.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('rejects when the share sheet fails', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('activityError'));

  await expect(sharing.shareFile('/summary.csv', 'text/csv')).rejects.toThrow(
    'activityError',
  );
});
