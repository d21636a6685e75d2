english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: The US dollar is the currency.
tipping:
  restaurants: Leave about 15% unless service is on the bill.
  taxis: Add 10 to 15% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Tap water is desalinated, but most visitors drink bottled.
  vaccines: No vaccinations are required. Dengue occurs, so use insect repellent by day.
  care: Hospitals are small and costly. Take insurance that covers a medical flight out.
  pharmacies: Most pharmacies are on Providenciales.
customs:
  greeting: Say good morning before asking anything.
  dining: Book dinner in winter.
  dress: Cover swimwear away from the beach.
  shopHours: Many shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - A stray bullet in your luggage can mean prison.
safety:
  overview: Resorts are mostly calm, but Providenciales has gun crime.
  night: Avoid empty beaches and roads after dark.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/turks-and-caicos-islands", asOf: 2026-08 }
transport:
  taxis: Taxis are costly and often charge for each person.
  driving: Traffic keeps to the left. Many cars have the wheel on the left too.
