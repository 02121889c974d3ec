import type {IntentRequest} from './intent';
import {APP_INFO_INTENT, PERMISSION_PAGES} from './permissionPages';
import {SYSTEM_PAGES} from './systemPages';

export interface GuideStep {
  title: string;
  instruction: string;
  /** The step's page, best first. App info opens when the phone has none of them. */
  intents: readonly IntentRequest[];
}

export interface MakerGuide {
  name: string;
  /** The maker's other brands. Like `name`, they match the phone's manufacturer or brand. */
  aliases: readonly string[];
  steps: readonly GuideStep[];
  /** Advice that has no settings page. */
  tip?: string;
}

function createComponentIntents(...components: string[]): IntentRequest[] {
  return components.map(component => ({component}));
}

const UNRESTRICTED_STEP: GuideStep = {
  title: 'Allow background battery use',
  instruction: 'In App info, tap Battery or App battery usage, then choose Unrestricted.',
  intents: [],
};

const OPTIMIZATION_STEP: GuideStep = {
  title: 'Turn off battery optimization',
  instruction: "Show all apps, find Sidelight and choose Don't optimize.",
  intents: PERMISSION_PAGES.batteryExemption,
};

const UNUSED_APP_STEP: GuideStep = {
  title: 'Keep it from being paused',
  instruction: 'In App info, turn off Pause app activity if unused, if your phone has it.',
  intents: [],
};

const LOCK_IN_RECENTS_TIP =
  'Open Recents, press and hold Sidelight or open its menu, and choose Lock. Clearing recent apps then leaves it running.';

const HUAWEI_LAUNCH_PAGE = 'com.huawei.systemmanager/.startupmgr.ui.StartupNormalAppListActivity';

const HUAWEI_LAUNCH_STEP: GuideStep = {
  title: 'Manage app launch manually',
  instruction:
    'In Battery › App launch, turn off Manage automatically for Sidelight and turn on all three switches.',
  intents: createComponentIntents(HUAWEI_LAUNCH_PAGE),
};

const COLOR_OS_STEPS: readonly GuideStep[] = [
  {
    title: 'Allow auto launch',
    instruction: 'Turn on Auto launch or Allow auto start-up for Sidelight.',
    intents: createComponentIntents('com.coloros.safecenter/.startupapp.StartupAppListActivity'),
  },
  {
    title: 'Allow background activity',
    instruction: 'In App info, tap Battery usage and turn on Allow background activity.',
    intents: [],
  },
  OPTIMIZATION_STEP,
];

export const GENERIC_GUIDE: MakerGuide = {
  name: 'Other phones',
  aliases: [],
  steps: [OPTIMIZATION_STEP, UNRESTRICTED_STEP, UNUSED_APP_STEP],
  tip: 'If your phone has a security or cleaner app, allow Sidelight to start automatically there.',
};

export const MAKER_GUIDES: readonly MakerGuide[] = [
  {
    name: 'Asus',
    aliases: [],
    steps: [
      {
        title: 'Allow auto-start',
        instruction: 'In Mobile Manager › PowerMaster › Auto-start manager, allow Sidelight.',
        intents: createComponentIntents('com.asus.mobilemanager/.autostart.AutoStartActivity'),
      },
      {
        title: 'Stop the clean-up',
        instruction:
          "In PowerMaster's options, turn off Clean up in suspend and Auto-deny apps from auto starting.",
        intents: SYSTEM_PAGES.battery,
      },
      OPTIMIZATION_STEP,
    ],
  },
  {name: 'Google', aliases: ['Pixel', 'Nothing'], steps: [UNRESTRICTED_STEP, UNUSED_APP_STEP]},
  {
    name: 'Honor',
    aliases: [],
    steps: [
      {
        ...HUAWEI_LAUNCH_STEP,
        intents: createComponentIntents(
          'com.hihonor.systemmanager/.startupmgr.ui.StartupNormalAppListActivity',
          HUAWEI_LAUNCH_PAGE,
        ),
      },
      OPTIMIZATION_STEP,
    ],
    tip: LOCK_IN_RECENTS_TIP,
  },
  {
    name: 'Huawei',
    aliases: [],
    steps: [HUAWEI_LAUNCH_STEP, OPTIMIZATION_STEP],
    tip: LOCK_IN_RECENTS_TIP,
  },
  {
    name: 'Motorola',
    aliases: [],
    steps: [
      UNRESTRICTED_STEP,
      {
        title: 'Stop background clean-up',
        instruction: 'In Battery, turn off Improve battery while inactive, if your phone has it.',
        intents: SYSTEM_PAGES.battery,
      },
      UNUSED_APP_STEP,
    ],
  },
  {
    name: 'OnePlus',
    aliases: [],
    steps: [
      OPTIMIZATION_STEP,
      {
        title: 'Allow auto launch',
        instruction: 'Turn on Auto launch for Sidelight. Newer phones have it under Battery usage.',
        intents: createComponentIntents(
          'com.oneplus.security/.chainlaunch.view.ChainLaunchAppListActivity',
        ),
      },
      {
        title: 'Turn off deep optimization',
        instruction: 'In Battery › Advanced settings, turn off Deep optimization.',
        intents: SYSTEM_PAGES.battery,
      },
    ],
    tip: LOCK_IN_RECENTS_TIP,
  },
  {name: 'Oppo', aliases: [], steps: COLOR_OS_STEPS, tip: LOCK_IN_RECENTS_TIP},
  {name: 'Realme', aliases: [], steps: COLOR_OS_STEPS, tip: LOCK_IN_RECENTS_TIP},
  {
    name: 'Samsung',
    aliases: [],
    steps: [
      UNRESTRICTED_STEP,
      {
        title: 'Never put it to sleep',
        instruction:
          'In Battery › Background usage limits, add Sidelight to Never sleeping apps. If it is not offered, it is already exempt.',
        intents: [
          {component: 'com.samsung.android.lool/com.samsung.android.sm.battery.ui.BatteryActivity'},
          ...SYSTEM_PAGES.battery,
        ],
      },
      UNUSED_APP_STEP,
    ],
  },
  {
    name: 'Sony',
    aliases: ['Xperia'],
    steps: [
      {
        title: 'Turn off STAMINA mode',
        instruction: 'In Battery, turn off STAMINA mode. It stops background apps.',
        intents: SYSTEM_PAGES.battery,
      },
      OPTIMIZATION_STEP,
    ],
  },
  {
    name: 'Tecno',
    aliases: ['Infinix'],
    steps: [
      {
        title: 'Allow auto-start',
        instruction: 'In Phone Master › Toolbox › Auto-start management, turn on Sidelight.',
        intents: createComponentIntents(
          'com.transsion.phonemaster/com.cyin.himgr.autostart.AutoStartActivity',
        ),
      },
      OPTIMIZATION_STEP,
    ],
    tip: LOCK_IN_RECENTS_TIP,
  },
  {
    name: 'Vivo',
    aliases: ['iQOO'],
    steps: [
      {
        title: 'Allow autostart',
        instruction: 'In Apps › Autostart, turn on Sidelight.',
        intents: createComponentIntents(
          'com.vivo.permissionmanager/.activity.BgStartUpManagerActivity',
          'com.iqoo.secure/.ui.phoneoptimize.AddWhiteListActivity',
        ),
      },
      {
        title: 'Allow background power use',
        instruction: 'In Battery › High background power consumption, turn on Sidelight.',
        intents: SYSTEM_PAGES.battery,
      },
      OPTIMIZATION_STEP,
    ],
    tip: LOCK_IN_RECENTS_TIP,
  },
  {
    name: 'Xiaomi',
    aliases: ['Redmi', 'POCO'],
    steps: [
      {
        title: 'Allow autostart',
        instruction: 'In Background autostart, turn on Sidelight.',
        intents: createComponentIntents(
          'com.miui.securitycenter/com.miui.permcenter.autostart.AutoStartManagementActivity',
        ),
      },
      {
        title: 'Remove battery restrictions',
        instruction: 'In App info, tap Battery saver and choose No restrictions.',
        intents: [],
      },
      {
        title: 'Let shortcuts open apps',
        instruction:
          'In App info, tap Other permissions and allow Open new windows while running in the background.',
        intents: [],
      },
    ],
    tip: LOCK_IN_RECENTS_TIP,
  },
];

function findGuideByName(deviceName: string): MakerGuide | undefined {
  const lowerCaseName = deviceName.toLowerCase();
  return MAKER_GUIDES.find(({name, aliases}) =>
    [name, ...aliases].some(keyword => lowerCaseName.includes(keyword.toLowerCase())),
  );
}

/** `brand` comes first: an older Honor reports Huawei as its manufacturer, and a Realme Oppo. */
export function findMakerGuide(device: {manufacturer: string; brand: string}): MakerGuide {
  return findGuideByName(device.brand) ?? findGuideByName(device.manufacturer) ?? GENERIC_GUIDE;
}

export function getStepIntents(step: GuideStep): IntentRequest[] {
  return [...step.intents, APP_INFO_INTENT];
}
