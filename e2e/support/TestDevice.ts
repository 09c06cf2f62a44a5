/** One browser context that runs the app. */
export class TestDevice {
  /** Every API request so far, as `METHOD /path`. */
  requestedRoutes = [];
  pageErrors = [];

  constructor(page) {
    this.page = page;
    page.on('request', request =>
      this.requestedRoutes.push(`${request.method()} ${new URL(request.url()).pathname}`),
    );
    page.on('pageerror', error => this.pageErrors.push(error));
  }

  /** Opens the app, signed in as `account` if one is given. */
  async openApp(account) {
    this.cdpSession = await this.page.context().newCDPSession(this.page);
    await this.cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { top: 44, bottom: 26 },
    });
    if (account) {
      await this.page.goto(`${process.env.E2E_PREVIEW_URL}/settings.js`);
      await this.page.evaluate(
        session => localStorage.setItem('session', JSON.stringify(session)),
        account.session,
      );
    }
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}/app.html`);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getField(name) {
    return this.getControl('textbox', name);
  }

  /** Ignores covered screens and hidden tabs. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  async submitText(label, text) {
    await this.getField(label).fill(text);
    await this.getField(label).press('Enter');
  }

  /** Closes the topmost sheet by tapping its backdrop. */
  async dismissSheet() {
    const sheet = await this.page.getByRole('dialog').elementHandle();
    await this.page.touchscreen.tap(180, 20);
    await sheet.waitForElementState('hidden');
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Drags a finger from the centre of `locator` by (`deltaX`, `deltaY`), after holding it for `holdFrameCount` frames. */
  async dragBy(locator, deltaX, deltaY, holdFrameCount = 0) {
    await locator.click({ trial: true });
    const box = await locator.boundingBox();
    const stepCount = 12;
    const sendTouch = async (type, progress) => {
      const point = {
        x: box.x + box.width / 2 + deltaX * progress,
        y: box.y + box.height / 2 + deltaY * progress,
      };
      await this.cdpSession.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchEnd' ? [] : [point],
      });
      await this.waitForFrames(type === 'touchStart' ? holdFrameCount : 1);
    };
    await sendTouch('touchStart', 0);
    for (let step = 1; step <= stepCount; step++) {
      await sendTouch('touchMove', step / stepCount);
    }
    await sendTouch('touchEnd', 1);
  }

  waitForFrames(frameCount) {
    return this.page.evaluate(async count => {
      for (let index = 0; index < count; index++) {
        await new Promise(requestAnimationFrame);
      }
    }, frameCount);
  }
}
