import { MAX_ATTACHMENT_BYTES } from '@daymark/core/attachments/attachment';
import { ImageManipulator } from 'expo-image-manipulator';

import { prepareFile } from '@/services/attachments/prepareFile';

import { createBytes, createPickedFile } from '../ticketFixtures';

const MB = 2 ** 20;

/** Mocks the native decoder, which returns an image that is already upright. */
function mockDecoder({ width = 3024, height = 4032, jpegByteLength = MB } = {}) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async () => createPickedFile('converted.jpg', createBytes('jpeg', jpegByteLength)),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context;
}

describe('prepareFile', () => {
  it('keeps a screenshot byte for byte', async () => {
    const bytes = createBytes('png');
    expect(await prepareFile(createPickedFile('pass.png', bytes))).toEqual({
      name: 'pass.png',
      mime: 'image/png',
      bytes,
    });
  });

  it('F18: converts a 6 MB portrait HEIC photo to a JPEG of the same dimensions', async () => {
    const context = mockDecoder();
    const { name, mime } = await prepareFile(
      createPickedFile('IMG_0412.HEIC', createBytes('heic', 6 * MB)),
    );
    expect([name, mime]).toEqual(['IMG_0412.jpg', 'image/jpeg']);
    expect(context.resize).toHaveBeenCalledWith({ width: 3024, height: 4032 });
  });

  it('F18: checks the size limit after conversion', async () => {
    mockDecoder({ width: 6048, height: 8064 });
    const picked = createPickedFile('large.jpg', createBytes('jpeg', MAX_ATTACHMENT_BYTES + 1));
    expect((await prepareFile(picked)).bytes.length).toBe(MB);
  });

  it.each(['heic', 'pdf'] as const)(
    'F18: names the limit for a %s that stays over it',
    async (format) => {
      mockDecoder({ jpegByteLength: MAX_ATTACHMENT_BYTES + 1 });
      const picked = createPickedFile('ticket', createBytes(format, MAX_ATTACHMENT_BYTES + 1));
      await expect(prepareFile(picked)).rejects.toThrow('up to 10 MB');
    },
  );

  it('names the supported formats for a file that cannot be decoded', async () => {
    mockDecoder().renderAsync.mockRejectedValue(new Error('Could not load the image'));
    await expect(prepareFile(createPickedFile('notes.txt', new Uint8Array(9)))).rejects.toThrow(
      'Use a JPEG, a PNG or a PDF',
    );
  });
});
