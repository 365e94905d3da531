const CANNED_REPLIES = [
  {
    topicPattern: /brak/i,
    text: 'A squeal on the first few stops is usually surface rust. If it continues, the pads may be down to their wear indicators, so have them measured this week.\n\nIf you hear grinding or the pedal feels soft, stop driving and call for assistance.',
  },
  {
    topicPattern: /light/i,
    text: 'If the light is steady and the car drives normally, check that the fuel cap is tight and have the fault code read in the next few days.\n\nIf it flashes, stop driving as soon as it is safe: a misfire can destroy the catalytic converter.',
  },
  {
    topicPattern: /oil/i,
    text: 'Most modern engines need new oil every 10,000 to 15,000 km or once a year, whichever comes first. Change it sooner if you mostly make short trips. Your owner’s manual has the exact interval and grade.',
  },
  {
    topicPattern: /trip/i,
    text: 'Check these the day before you leave:\n\n1. Tire pressure and tread, including the spare\n2. Oil, coolant and washer fluid\n3. All lights and both wipers\n4. Your insurance and breakdown cover',
  },
];

const DEFAULT_REPLY =
  'This is a canned reply from the development build. Ask about brakes, oil, a warning light or a long trip.';

export function getCannedReply(question: string): string {
  return CANNED_REPLIES.find(({ topicPattern }) => topicPattern.test(question))?.text ?? DEFAULT_REPLY;
}
