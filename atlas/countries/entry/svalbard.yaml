in: SJ
source: { name: Governor of Svalbard, url: "https://www.sysselmester.no", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Bring a passport. You arrive through Norway, so Schengen rules apply on the way.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US
  - entry: visa
    note: Svalbard needs no visa, but you need a double-entry Schengen visa to pass through Norway.
    passports: CN IN ZA
