language: italian
english: English gets you by in hotels, restaurants and sights in the cities, and less so in small towns.
weekend: [6, 7]
money:
  cards: Shops, restaurants and taxis must accept cards, and contactless is usual. American Express is often refused.
  cash: Carry coins and small notes for coffee, markets and toilets. Use a bank's own cash machine, called a bancomat.
  taxes: Prices include VAT, and visitors who live outside the EU can reclaim part of it on larger purchases. Hotels collect a city tax for each night, sometimes in cash.
tipping:
  restaurants: No tip is expected, and the bill often has a cover or service charge already. Round up or leave a few euros for good service.
  taxis: Round a taxi fare up to the next euro.
  hotels: A euro or two a bag is usual for a porter.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink, as is that from street fountains unless they say non potabile. Restaurants usually serve only bottled.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: A hospital's emergency room is the pronto soccorso. State care accepts a European or UK health card (EHIC or GHIC), and everyone else needs travel insurance.
  pharmacies: A pharmacy is a farmacia, marked by a green cross, and they take turns to open at night.
customs:
  greeting: Say buongiorno on entering a shop, or buonasera from mid-afternoon. Ciao is for friends.
  dining: Coffee costs less standing at the bar, where you often pay first and show the receipt. In a restaurant the bill comes only when you ask.
  dress: Cover your shoulders and knees in churches, or you may be turned away at the door. Elsewhere neat, casual clothes are fine.
  shopHours: Smaller shops close for a few hours after lunch, on Sundays and in mid-August. Many museums shut on Mondays.
  alcohol: The drinking age is 18, and some cities ban drinking in the street late at night.
  smoking: Smoking is banned indoors, and common at outdoor tables.
  manners:
    - Stamp a paper bus or regional train ticket before you ride, or risk a fine.
    - Cities fine people for eating on monuments or paddling in fountains.
safety:
  overview: Violent crime against visitors is rare in Italy, but pickpockets are skilled and work the buses, metros, stations and queues for the big sights.
  night: Historic centres are full of people until late. The streets round main stations are less pleasant after dark.
  tips:
    - Refuse roses, bracelets and photographs with costumed characters, which all end in a demand for money.
    - Use only licensed taxis from a rank or an app.
    - Check the prices before you sit down near a famous sight, above all for fish sold by weight.
advisory:
  score: 2
  reason: The reason given is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/italy", asOf: 2026-08 }
transport:
  taxis: Take a white taxi from a rank or book one with an app such as itTaxi, since they seldom stop when hailed. Uber offers only taxis and costlier licensed cars.
  driving: Traffic keeps to the right. Cameras fine any car that enters a historic centre marked ZTL, and most licences from outside Europe need an International Driving Permit.
  trains: Trenitalia and Italo run the fast trains, which are much cheaper booked ahead. Regional fares are fixed.
  bags: Big stations have a left-luggage office, the deposito bagagli, and the major sights turn away large bags.
