import {
  answerEpisode,
  hideEpisode,
  openEpisode,
  openFollowUp,
  resolveTimerNotificationTap,
  saveVisibleEpisode,
  showEpisode,
} from "@/store/episodeActions";
import { resumeApp } from "@/store/lifecycleActions";
import { setFollowUpOpen } from "@/store/overlayActions";
import { flushTasks, setNow } from "./TestApp";

/** Calls the episode's actions on a `TestApp` in the order in which the SOS route and its follow-up do. */
export class SosDriver {
  isOpen = false;
  isForeground = true;

  constructor(public app) {}

  get episode() {
    return this.app.state.craving.episode;
  }

  get isAsking() {
    return this.app.state.isFollowUpOpen;
  }

  async openSos() {
    this.isOpen = true;
    setFollowUpOpen(this.app.context, false);
    openEpisode(this.app.context);
    showEpisode(this.app.context);
    await this.app.runAction(saveVisibleEpisode);
  }

  async closeSos() {
    this.isOpen = false;
    hideEpisode(this.app.context);
    await this.app.runAction(openFollowUp);
  }

  async enterBackground() {
    this.isForeground = false;
    if (this.isOpen) await this.app.runAction(hideEpisode);
  }

  async enterForeground() {
    this.isForeground = true;
    if (this.isOpen && !showEpisode(this.app.context)) await this.closeSos();
    if (this.isOpen) saveVisibleEpisode(this.app.context);
    await this.app.runAction(resumeApp);
  }

  async relaunchApp() {
    Object.assign(this, { isOpen: false, isForeground: true });
    await this.app.launchAt(Date.now());
  }

  async advanceSeconds(seconds) {
    setNow(Date.now() + seconds * 1000);
    this.app.services.notifier.fireDueNotifications();
    if (this.isOpen && this.isForeground) saveVisibleEpisode(this.app.context);
    await flushTasks();
  }

  async tapNotification() {
    const opensSos = resolveTimerNotificationTap(this.app.context);
    await this.enterForeground();
    if (opensSos && !this.isOpen) await this.openSos();
  }

  dismissQuestion() {
    setFollowUpOpen(this.app.context, false);
  }

  async answerQuestion(smoked) {
    const event = await this.app.runAction(answerEpisode, smoked);
    this.dismissQuestion();
    return event;
  }
}
