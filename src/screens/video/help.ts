import { RIGHTS_ADVICE } from '../../components/sharing/rightsAdvice';

export const VIDEO_HELP = {
  cancel: {
    title: 'Cancel a video',
    body: 'Stops making the video and throws away the part that is done. To let it finish while you use the rest of the app, just go back: it says when it is ready.',
  },
  retry: {
    title: 'Retry a video',
    body: 'Takes the video up again, with the same choices and the show as it is now.',
  },
  remove: {
    title: 'Delete a video',
    body: 'This removes the video from the app. The show stays, and so does any copy that you saved or shared.',
  },
  save: {
    title: 'Save to Photos',
    body: 'Puts a copy of the video in your photo library. The app can only add to it, and sees no photo but one that you pick.',
  },
  share: {
    title: 'Share',
    body: `Sends the video with any app on your phone, or saves it to Files or a USB drive.\n\n${RIGHTS_ADVICE}`,
  },
};
