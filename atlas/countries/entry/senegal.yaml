in: SN
source: { name: Ministry of Foreign Affairs of Senegal, url: "https://www.diplomatie.gouv.sn", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Have a return or onward ticket to show.
    passports: eu BR CA CH GB IN JP KR SG US
  - entry: on-arrival
    note: Confirm with a Senegalese embassy before you fly.
    passports: AU CN MX NZ ZA
