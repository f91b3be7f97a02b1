import { File, Paths } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg' };

let serial = 0;

/** expo-image-manipulator on pictures that are JSON. Saving keeps the pixels and nothing else. */
export const ImageManipulator = {
  manipulate(uri) {
    let wanted = {};
    const context = {
      release() {},
      resize(size) {
        wanted = size;
        return context;
      },
      async renderAsync() {
        const picture = JSON.parse(await new File(uri).text());
        const [[side, length] = ['width', picture.width]] = Object.entries<number>(wanted);
        const scale = length / picture[side];
        const size = {
          width: Math.round(picture.width * scale),
          height: Math.round(picture.height * scale),
        };
        return {
          ...size,
          release() {},
          async saveAsync({ format }) {
            const file = new File(Paths.cache, `manipulated-${++serial}`);
            file.write(JSON.stringify({ ...size, format }));
            return { uri: file.uri };
          },
        };
      },
    };
    return context;
  },
};
