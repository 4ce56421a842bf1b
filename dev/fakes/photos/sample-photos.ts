export type SamplePhoto = {
  name: string;
  width: number;
  height: number;
  skyColors: string[];
  /** From the farthest ridge to the nearest. */
  ridgeColors: string[];
  isNight: boolean;
};

export const GALLERY_SAMPLES: SamplePhoto[] = [
  {
    name: 'Crescent',
    width: 2400,
    height: 3000,
    skyColors: ['#16174F', '#7C3C7C', '#F0A064'],
    ridgeColors: ['#5A2F5E', '#3B2049', '#221433'],
    isNight: true,
  },
  {
    name: 'Valley',
    width: 6000,
    height: 4000,
    skyColors: ['#1F63B5', '#6FB4E3', '#E6F3F2'],
    ridgeColors: ['#7FA6BD', '#3F7F73', '#1C5240'],
    isNight: false,
  },
  {
    name: 'Desert',
    width: 1600,
    height: 1600,
    skyColors: ['#8E2F4F', '#E2683C', '#FBCB7B'],
    ridgeColors: ['#D0803F', '#A5552B', '#66301C'],
    isNight: false,
  },
];

export const CAMERA_SAMPLE: SamplePhoto = {
  name: 'Take photo',
  width: 3000,
  height: 4000,
  skyColors: ['#0F4C5C', '#4F9A94', '#F6DFA9'],
  ridgeColors: ['#5E8C86', '#35625F', '#143638'],
  isNight: false,
};

function drawSky(context: CanvasRenderingContext2D, { skyColors }: SamplePhoto): void {
  const { width, height } = context.canvas;
  const gradient = context.createLinearGradient(0, 0, 0, height * 0.85);
  skyColors.forEach((color, index) => gradient.addColorStop(index / (skyColors.length - 1), color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}

function drawSunOrMoon(context: CanvasRenderingContext2D, { isNight }: SamplePhoto): void {
  const { width, height } = context.canvas;
  const [x, y, radius] = [width * 0.78, height * 0.16, height * 0.065];
  context.fillStyle = '#FFE8B0';
  context.beginPath();
  if (isNight) {
    context.ellipse(x, y, radius, radius, 0.9, 0, Math.PI);
    context.ellipse(x, y, radius, radius * 0.5, 0.9, Math.PI, 0, true);
  } else {
    context.arc(x, y, radius, 0, 2 * Math.PI);
  }
  context.fill();
}

function drawRidge(context: CanvasRenderingContext2D, color: string, index: number): void {
  const { width, height } = context.canvas;
  context.fillStyle = color;
  context.beginPath();
  context.moveTo(0, height);
  for (let x = 0; x <= width; x += 1) {
    const phase = (x / height) * 9 + index * 2.3;
    context.lineTo(
      x,
      height * (0.78 + index * 0.07 + 0.035 * Math.sin(phase) + 0.012 * Math.sin(phase * 2.7)),
    );
  }
  context.lineTo(width, height);
  context.fill();
}

/** Returns a JPEG data URI of the landscape, `width` pixels wide. */
export function drawSamplePhoto(sample: SamplePhoto, width = sample.width): string {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = (width * sample.height) / sample.width;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('getContext("2d") returned null.');
  drawSky(context, sample);
  drawSunOrMoon(context, sample);
  sample.ridgeColors.forEach((color, index) => drawRidge(context, color, index));
  return canvas.toDataURL('image/jpeg');
}
