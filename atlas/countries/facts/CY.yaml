language: greek
english: English is spoken almost everywhere.
weekend: [6, 7]
money:
  cards: Cards work nearly everywhere.
  cash: Keep some euros for villages. The north uses the Turkish lira.
tipping:
  restaurants: Leave 5 to 10% unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "112", ambulance: "112", fire: "112", note: 199 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. Many people prefer bottled for the taste.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. The cards are not valid in the north.
  pharmacies: Pharmacies take turns to open at night and at weekends.
customs:
  greeting: Shake hands and say kalimera.
  dining: Meze runs to twenty dishes or so, so pace yourself.
  dress: Cover shoulders and knees in monasteries.
  shopHours: Small shops often shut on Wednesday and Saturday afternoons.
  alcohol: The drinking age is 18.
  manners:
    - The island's division is a painful subject.
    - Put toilet paper in the bin where a sign asks you to.
safety:
  overview: Cyprus has little crime, and summer heat is the main hazard.
  night: Towns are safe at night, but watch your drink in Ayia Napa.
  tips:
    - Cross the buffer zone only at official checkpoints, with your passport.
    - Do not photograph military sites.
    - Any amount of drugs can mean prison.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/cyprus", asOf: 2026-08 }
transport:
  taxis: Town taxis are metered, and Bolt works in the south.
  driving: Traffic keeps to the left. Hire car insurance from the south does not cover the north.
  trains: There are no trains, but intercity buses are cheap.
