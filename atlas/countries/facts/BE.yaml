language: french
english: Dutch is the language of Flanders. English is widely spoken there and in Brussels, and less in Wallonia.
weekend: [6, 7]
money:
  cards: Cards work nearly everywhere, though a few small shops take only the local Bancontact.
  cash: Keep coins for public toilets and some notes for markets.
  taxes: Prices include VAT and service.
tipping:
  restaurants: No tip is expected, though people round up for good service.
  taxis: Round a taxi fare up.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "101", ambulance: "112", fire: "112", note: 112 also reaches the police. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. Restaurants usually serve only bottled water.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance. You pay the doctor first and reclaim most of it.
  pharmacies: Look for the green cross of a pharmacie or apotheek.
customs:
  greeting: Greet people in Dutch in Flanders and in French in Wallonia. English is the safest start if unsure.
  dining: Kitchens often close between lunch and dinner.
  dress: Dress is smart casual, with a raincoat to hand.
  shopHours: Many shops shut by 7 pm and on Sundays. Museums often close on Mondays.
  alcohol: The age is 16 for beer and wine and 18 for spirits. Many beers are 8% or more.
  manners:
    - Do not open in French in Bruges, Ghent or Antwerp.
    - You must carry identification.
safety:
  overview: Belgium is generally safe, but bag theft is common at Brussels stations.
  night: Avoid lingering around Brussels Midi and Nord stations late at night.
  tips:
    - Keep bags in sight on international trains.
    - Trams have priority, even at crossings.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/belgium", asOf: 2026-08 }
transport:
  taxis: Take taxis from ranks, or use Uber or Bolt in Brussels.
  driving: Traffic keeps to the right. Check whether you must register your car for a city's low-emission zone.
  trains: Trains between cities are frequent and need no booking.
