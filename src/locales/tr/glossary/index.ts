import type * as en from "../../en";
import { harmony } from "./harmony";
import { parts } from "./parts";
import { pitch } from "./pitch";
import { playing } from "./playing";
import { rhythm } from "./rhythm";
import { setup } from "./setup";
import { strings } from "./strings";
import { temperaments } from "./temperaments";

export const glossary: typeof en.glossary = {
  title: "Sözlük",
  summary: "Terimlerin anlamı",
  search: {
    placeholder: "Tüm terimlerde ara",
    results: "Sonuçlar",
    empty: {
      title: "Böyle bir terim yok",
      message: "Daha kısa bir sözcük dene ya da konulara göz at.",
    },
  },
  guitarMap: "Bu parçanın adı ne?",
  byTopic: "Konu konu öğren",
  termCount: "{{total}} terim",
  topics: {
    pitch: "Akort",
    harmony: "Akorlar ve diziler",
    parts: "Gitarın parçaları",
    strings: "Teller",
    setup: "Ayar",
    rhythm: "Ritim",
    temperaments: "Ses sistemleri ve makamlar",
    playing: "Çalma ve ekipman",
  },
  terms: {
    ...pitch,
    ...harmony,
    ...parts,
    ...strings,
    ...setup,
    ...rhythm,
    ...temperaments,
    ...playing,
  },
  related: "İlgili terimler",
  backTo: "Geri dön: {{name}}",
  linkLabel: "Açıkla: {{name}}",
  drawings: { low: "Pes", high: "Tiz" },
  tour: {
    search: {
      title: "Bir sözcük ara",
      message: "Türkçe ya da İngilizce yazabilirsin. Açıklamalarda da aranır.",
    },
    pitchTopic: { title: "Ya da konu konu oku", message: "Her konu temel terimlerle başlar." },
    guitar: {
      title: "Gitarda yeni misin?",
      message: "Buradan başla: ne işe yaradığını öğrenmek için bir parçaya dokun.",
    },
    pictures: { title: "Çizimle gör", message: "Çizimleri kaydır, ayrıntı için birine dokun." },
  },
};
