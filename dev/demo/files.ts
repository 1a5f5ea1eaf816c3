import { join } from 'node:path';

export const USERS_CSV = join(import.meta.dirname, 'users.csv');
export const PROJECTS_CSV = join(import.meta.dirname, 'projects.csv');
/** Made by make-sample-video.sh. */
export const SAMPLE_VIDEO = join(import.meta.dirname, 'sample-video.mp4');
