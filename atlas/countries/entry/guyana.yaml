in: GY
source: { name: Ministry of Foreign Affairs of Guyana, url: "https://www.minfor.gov.gy", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Have a return or onward ticket to show.
    passports: AU BE BR CA CH DE DK ES FI FR GB GR IE IT JP KR LU NL NO NZ PT SE US ZA
