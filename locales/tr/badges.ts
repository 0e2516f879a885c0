import type en from "../en/badges";

export default {
  title: "Rozetler",
  fraction: "{{value}}/{{total}}",
  progress: "İlerleme",
  unlockedLabel: "{{name}}, kazanıldı",
  lockedLabel: "{{name}}, kilitli, {{progress}}/{{threshold}}",
  unlockedTitle: "Rozetiniz",
  lockedTitle: "Sizi bekleyen rozet",
  unlockedOn: "{{date}} tarihinde kazanıldı",
  locked: "Henüz kazanılmadı",
  unlock: {
    title_one: "Rozet kazandınız!",
    title_other: "{{count}} rozet kazandınız!",
    action: "Harika",
  },
} satisfies typeof en;
