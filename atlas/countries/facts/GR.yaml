language: greek
english: English is widely spoken wherever visitors go.
weekend: [6, 7]
money:
  cards: Businesses must accept cards, though terminals fail on small islands.
  cash: Keep €50 for kiosks, buses and tips.
  taxes: Prices include VAT. A nightly climate fee is paid at your hotel.
tipping:
  restaurants: Leave 5 to 10% in cash.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "100", ambulance: "166", fire: "199", note: "112 also works, and the tourist police are on 1571." }
health:
  isTapWaterSafe: true
  water: Tap water is safe in Athens and on the mainland. On many islands, including Santorini and Mykonos, drink bottled.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. Small islands have only a clinic.
  pharmacies: A farmakeio has a green cross, and most shut on Sundays.
  medicines: Codeine is controlled, so carry the prescription.
customs:
  greeting: Say yassas, or kalimera in the morning.
  dining: Dishes are shared, and locals dine after 9 pm.
  dress: Cover shoulders and knees in monasteries. High heels are banned at ancient sites.
  shopHours: Small shops close in mid-afternoon and on Sundays. Many museums shut on Tuesdays.
  alcohol: The drinking age is 18.
  manners:
    - Put toilet paper in the bin provided.
    - Taking even a stone from an ancient site is a crime.
safety:
  overview: Greece is generally safe, with pickpockets on the Athens metro and wildfires in summer.
  night: Busy areas are safe late, but take care around Omonia in Athens.
  tips:
    - See ruins early, since they may close at midday in a heatwave.
    - Check that your insurance covers a quad bike or scooter.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/greece", asOf: 2026-08 }
transport:
  taxis: Freenow and Uber call licensed taxis. On islands, agree the fare first.
  driving: Traffic keeps to the right. Island roads are narrow and steep.
  trains: Trains are few, so use KTEL buses. Wind and strikes can stop ferries.
