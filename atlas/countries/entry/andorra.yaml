in: AD
source: { name: Government of Andorra, url: "https://www.govern.ad", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: You arrive through France or Spain, so Schengen rules apply on the way.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US
  - entry: visa
    note: Andorra issues no visa of its own, but you need a multiple-entry Schengen visa to get in and out.
    passports: CN IN ZA
