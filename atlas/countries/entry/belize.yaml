in: BZ
source: { name: Belize Immigration, url: "https://immigration.gov.bz", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Have a return or onward ticket to show.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa
    note: A valid US or Schengen visa may exempt you, so check the conditions.
    passports: CN IN
