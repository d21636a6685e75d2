in: VC
source: { name: Government of Saint Vincent and the Grenadines, url: "https://www.gov.vc", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Have a return or onward ticket to show.
    passports: eu AU BR CA CH GB IN JP KR MX NO NZ SG US ZA
