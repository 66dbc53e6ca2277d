// Places in MediaPipe's canonical face mesh. Of a pair, the one on the photo's left comes first.

export const FOREHEAD = 10;
export const CHIN = 152;
export const NOSE_TIP = 1;
export const NOSE_BASE = 2;
export const BETWEEN_EYES = 168;
export const FACE_SIDES = [234, 454];

/** From one temple, round the chin, to the other. */
export const JAW = [
  162, 127, 234, 93, 132, 58, 172, 136, 150, 149, 176, 148, 152, 377, 400, 378, 379, 365, 397, 288,
  361, 323, 454, 356, 389,
];
/** The mesh ends half way up the forehead. */
export const FACE_OVAL = [...JAW, 251, 284, 332, 297, 338, 10, 109, 67, 103, 54, 21, 162];

export const FACE_BELOW_BROWS = [...JAW, 300, 293, 334, 296, 336, 107, 66, 105, 63, 70, 162];
/** Round the brows, the eyes, the nose and the mouth. */
export const ROUND_FEATURES = [
  70, 63, 105, 66, 107, 336, 296, 334, 293, 300, 340, 347, 425, 432, 424, 421, 201, 204, 212, 205,
  118, 111, 70,
];

export const EYES = [
  {
    upperLid: [33, 246, 161, 160, 159, 158, 157, 173, 133],
    lowerLid: [133, 155, 154, 153, 145, 144, 163, 7, 33],
    crease: [247, 30, 29, 27, 28, 56, 190],
    irisCentre: 473,
    browTop: [70, 63, 105, 66, 107],
    browBottom: [46, 53, 52, 65, 55],
  },
  {
    upperLid: [263, 466, 388, 387, 386, 385, 384, 398, 362],
    lowerLid: [362, 382, 381, 380, 374, 373, 390, 249, 263],
    crease: [467, 260, 259, 257, 258, 286, 414],
    irisCentre: 468,
    browTop: [300, 293, 334, 296, 336],
    browBottom: [276, 283, 282, 295, 285],
  },
];
export type EyeLandmarks = (typeof EYES)[number];

export const NOSE = {
  /** One curve under the whole nose. */
  whole: [48, 98, 2, 327, 278],
  underside: [240, 75, 79, 20, 94, 250, 309, 305, 460],
  wings: [
    [49, 129, 64, 98],
    [279, 358, 294, 327],
  ],
  sides: [
    [193, 122, 174, 198],
    [417, 351, 399, 420],
  ],
  /** Down the middle, where the bridge of a pair of glasses would cross. */
  ridge: [8, 168, 6, 197],
};

/** Each runs from corner to corner. */
export const LIPS = {
  upperOuter: [61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291],
  upperInner: [61, 191, 80, 81, 82, 13, 312, 311, 310, 415, 291],
  lowerInner: [61, 95, 88, 178, 87, 14, 317, 402, 318, 324, 291],
  lowerOuter: [61, 146, 91, 181, 84, 17, 314, 405, 321, 375, 291],
};
export const MOUTH = { top: 13, bottom: 14, left: 61, right: 291 };
export const LOWER_LIP_MIDDLE = [181, 84, 17, 314, 405];
export const SMILE_FOLDS = [
  [203, 206, 216, 212],
  [423, 426, 436, 432],
];

/** Where skin is bare on anyone, and where a beard grows. */
export const BARE_SKIN = [5, 195, 50, 280, 101, 330, 118, 347];
export const CHIN_AREA = [199, 175, 208, 428, 171, 396, 32, 262, 140, 369];
export const BEARD = {
  /** From one sideburn, over the upper lip, to the other. The lower edge comes back along the jaw. */
  upperEdge: [93, 177, 213, 192, 216, 165, 167, 164, 393, 391, 436, 416, 433, 401, 323],
  lowerEdge: [
    323, 361, 288, 397, 365, 379, 378, 400, 377, 152, 148, 176, 149, 150, 136, 172, 58, 132, 93,
  ],
  /** The two ends of each. */
  hairs: [
    [192, 138],
    [210, 169],
    [194, 140],
    [200, 175],
    [418, 369],
    [430, 394],
    [416, 367],
  ],
};
