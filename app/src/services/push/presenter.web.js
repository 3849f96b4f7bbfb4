export { bannerPresenter as presenter } from './bannerPresenter';
