in: HN
source: { name: National Migration Institute of Honduras, url: "https://inm.gob.hn", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: The 90 days are shared with Guatemala, El Salvador and Nicaragua.
    passports: eu AU BR CA CH JP KR MX NO NZ SG US ZA
  - entry: visa
    passports: CN IN
  - entry: visa
    passports: GB
