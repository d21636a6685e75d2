language: french
english: Most people who work with visitors speak some English, and use it more gladly if you open with bonjour.
weekend: [6, 7]
money:
  cards: Contactless Visa and Mastercard work almost everywhere, though small shops may set a minimum and often refuse American Express.
  cash: About €30 in cash covers markets and tips. Use a bank's own cash machines.
  taxes: Prices include VAT, and visitors who live outside the EU can reclaim part of it on spending over €100 in one shop. Hotels add a tourist tax for each night.
tipping:
  restaurants: Service is included in the bill, so no tip is expected. Leave a few coins in a café, or up to 5% after a very good meal.
  taxis: Round a taxi fare up by a euro or two if you like.
  hotels: A euro or two a bag is usual for a porter.
emergency: { police: "17", ambulance: "15", fire: "18", note: "112 reaches all three from any phone, and is the best bet for English." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink, and restaurants bring it free if you ask for une carafe d'eau.
  vaccines: No vaccinations are required for mainland France. Just have your routine ones up to date.
  care: You pay a doctor at the visit and claim it back. A European or UK health card (EHIC or GHIC) covers only part, so take travel insurance too.
  pharmacies: A pharmacy is a pharmacie, marked by a green cross, and is the only place that sells even simple painkillers.
customs:
  greeting: Say bonjour on entering any shop and before any question, and au revoir as you leave. Skipping it is thought rude.
  dining: Many kitchens close between lunch and dinner, and the bill comes only when you ask for it. The set lunch is the best value.
  dress: Neat, casual clothes go almost anywhere, though grand restaurants expect a jacket. Cover your shoulders and take off hats in churches.
  shopHours: Many shops close on Sundays and some for much of August. Most museums shut on either Monday or Tuesday.
  alcohol: The drinking age is 18.
  smoking: Smoking is banned indoors and in parks, on beaches and at bus stops, but allowed on café terraces.
  manners:
    - Keep your voice low in restaurants and on trains.
    - Let the stallholder pick out fruit at a market.
safety:
  overview: France is safe for most visits. The usual trouble is pickpockets and phone thieves on the metro, at stations and round the big sights.
  night: Central districts are busy and well lit until late. Be more careful round the big railway stations and on late suburban trains.
  tips:
    - Walk on past petitions, friendship bracelets, found rings and cup games, which are all scams.
    - Strikes and marches are frequent, so check transport the day before and keep away from protests.
    - Take taxis only from the official rank at airports and stations.
advisory:
  score: 2
  reason: The reason given is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/france", asOf: 2026-08 }
transport:
  taxis: Taxis are metered and wait at ranks, and Uber and Bolt work in the big cities.
  driving: Traffic keeps to the right. Most motorways have tolls, and big cities require a Crit'Air emissions sticker.
  trains: SNCF runs the trains. A TGV needs a reserved seat, and fares climb as the date nears.
  bags: The largest stations have left-luggage offices, and museums turn away suitcases.
