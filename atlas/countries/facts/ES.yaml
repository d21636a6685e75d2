language: spanish
english: English is common in hotels and at sights, and patchy elsewhere. Catalonia, the Basque Country and Galicia have their own languages as well as Spanish.
weekend: [6, 7]
money:
  cards: Contactless Visa and Mastercard work almost everywhere, even for a coffee.
  cash: About €30 in cash covers markets and old bars. Most cash machines charge foreign cards a fee, shown before you confirm.
  taxes: Prices include VAT, and visitors who live outside the EU can reclaim it on goods that they take home. Catalonia and the Balearics add a tourist tax for each night.
tipping:
  restaurants: No tip is expected. Locals leave small change in a bar, and 5 to 10% only after a special meal.
  taxis: Round a taxi fare up to the next euro if you like.
  hotels: A euro a bag is plenty for a porter.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink, though it can taste of chlorine on the coast and the islands. Restaurants must give it free if you ask.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State hospitals accept a European or UK health card (EHIC or GHIC), but private clinics do not, so take travel insurance too.
  pharmacies: A pharmacy is a farmacia, marked by a green cross, and the one on night duty is the farmacia de guardia.
customs:
  greeting: Say hola or buenos días on entering a shop or a lift. Strangers shake hands, and friends kiss on both cheeks.
  dining: Meals are late, with lunch from about two and dinner from about nine. The weekday menú del día is the best value.
  dress: Dress is casual, but cover your shoulders and thighs in churches. Some seaside cities fine people for wearing swimwear in the street.
  shopHours: Smaller shops close from about two until five, and most shops on Sundays. Many museums shut on Mondays.
  alcohol: The drinking age is 18, and most cities fine people for drinking in the street.
  smoking: Smoking is banned indoors and on many beaches.
  manners:
    - At a busy counter, ask who is last in line and call out your order when your turn comes.
    - Keep quiet in residential streets at night, where tourist noise is a sore point.
safety:
  overview: Spain has little violent crime, but pickpockets and bag thieves are very active in Barcelona and Madrid, on the metro and on beaches.
  night: Streets are lively long after midnight. Keep to the busy ones, and keep phones and good watches out of sight.
  tips:
    - Never leave a phone on a terrace table or a bag on the back of a chair.
    - Be wary of anyone who points out a stain on your clothes or asks to inspect your wallet.
    - Summer heat can be dangerous, so carry water and rest in the afternoon.
advisory:
  score: 2
  reason: The reason given is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/spain", asOf: 2026-08 }
transport:
  taxis: Taxis are metered and can be hailed when their green light is on. Cabify, Uber and Freenow work in the big cities.
  driving: Traffic keeps to the right. City centres have low-emission zones, and many licences from outside Europe need an International Driving Permit.
  trains: Renfe, Iryo and Ouigo run the fast trains. Book ahead, and arrive early for the bag scan.
  bags: The largest stations have left-luggage rooms, signed consigna.
