name: Utrecht
depth: short
country: NL
region: europe
timeZone: Europe/Amsterdam
at: [52.0907, 5.1205]
categories: [city]
tagline: Canals with a downstairs
expect: >-
  A medieval bishops' city whose canals have wharves and cellars at water level, now full of café tables.
  It is half an hour from Amsterdam, with more students than tourists. Cyclists come from every direction, and most museums close on Monday.
highlights: [465 steps up the Dom Tower, A drink on the wharf, Rietveld's house of sliding walls]
bestMonths: [4, 5, 6, 7, 8, 9]
nights: [1, 3]
climate:
  highC: [6, 7, 11, 15, 18, 21, 23, 23, 19, 15, 10, 7]
  lowC: [1, 1, 2, 5, 8, 11, 13, 13, 10, 7, 4, 2]
  rainDays: [12, 10, 10, 9, 9, 10, 10, 10, 10, 12, 13, 13]
closingDays: Jan 1,Apr 27,Dec 25 off
transport: { mode: bus, kmh: 16, accessMinutes: 10, advice: "Walk or hire a bicycle. On buses, trams and trains, tap the same bank card in and out." }
areas:
  - { name: Binnenstad, at: [52.0920, 5.1190], stay: true, about: "The moated centre around the Dom." }
  - { name: Museum Quarter, at: [52.0850, 5.1260], stay: true, about: "Almshouses and quieter canals to the south." }
  - { name: Oost, at: [52.0860, 5.1450], about: "Villas beyond Wilhelminapark." }
  - { name: Science Park, at: [52.0880, 5.1720], about: "The university's campus on the eastern edge." }
hubs:
  - { name: Utrecht Centraal, is: station, at: [52.0893, 5.1102], by: walk, minutes: 12, how: "Follow signs for Centrum through the Hoog Catharijne mall." }
  - { name: Schiphol Airport, is: airport, code: AMS, at: [52.3090, 4.7620], by: train, minutes: 50, how: "Direct trains leave from under the terminal several times an hour." }
dishes:
  - { name: bitterballen, for: snack, about: "Scalding crumbed balls of beef ragout, with mustard." }
  - { name: a pannenkoek, for: meal, about: "A plate-sized pancake with bacon or apple and syrup." }
  - { name: a Domtorentje, for: snack, diets: [vegetarian], about: "A cream-filled chocolate stamped with the tower." }
sights:
  - { name: Dom Tower, aka: [Domtoren], is: viewpoint, area: Binnenstad, at: [52.0907, 5.1214], fame: 5, minutes: 70, tags: [views, history], setting: mixed, price: 2, hours: "10:00-17:00", book: advised, effort: hard,
      why: "The tallest church tower in the land", about: "Guides pause among the bells on the way up to 95 metres." }
  - { name: Oudegracht, is: quarter, area: Binnenstad, at: [52.0895, 5.1213], fame: 5, minutes: 70, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "A canal on two levels", about: "Merchants tunnelled under the street to roll goods straight in from the boats." }
  - { name: St Martin's Cathedral, aka: [Domkerk], is: church, area: Binnenstad, at: [52.0909, 5.1226], fame: 4, minutes: 40, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Fr 11:00-16:00; Sa 11:00-15:00; Su 12:30-16:00",
      why: "Half a church, thanks to a storm", about: "The nave blew down in 1674, sparing the choir and its cloister garden." }
  - { name: Rietveld Schröder House, is: museum, area: Oost, at: [52.0853, 5.1476], fame: 4, minutes: 60, tags: [architecture, art], setting: indoor, price: 2, hours: "Tu-Su 11:00-16:00", book: required, kids: dull,
      why: "De Stijl that someone lived in", about: "Attendants slide the upper floor from one room into several." }
  - { name: Railway Museum, aka: [Spoorwegmuseum], is: museum, area: Museum Quarter, at: [52.0878, 5.1318], fame: 4, minutes: 170, tags: [history, science], setting: mixed, price: 2, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Royal carriages and dark rides", about: "The old Maliebaan station is half collection and half theme park." }
  - { name: Museum Speelklok, is: museum, area: Binnenstad, at: [52.0907, 5.1194], fame: 4, minutes: 80, tags: [music, science], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Instruments that play themselves", about: "Join the included tour to hear the dance-hall organs at full blast." }
  - { name: DOMunder, is: museum, area: Binnenstad, at: [52.0910, 5.1218], fame: 3, minutes: 75, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 11:00-16:30", book: required,
      why: "Roman walls by torchlight", about: "The excavation lies under the square and is for ages eight and up." }
  - { name: Centraal Museum, is: gallery, area: Museum Quarter, at: [52.0836, 5.1259], fame: 3, minutes: 90, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00",
      why: "Caravaggio's Dutch followers", about: "A thousand-year-old ship lies in the cellar and Dick Bruna's studio is in the attic." }
  - { name: Miffy Museum, aka: [Nijntje Museum], is: museum, area: Museum Quarter, at: [52.0840, 5.1262], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", book: required, kids: great,
      why: "Picture books to crawl through", about: "Everything is sized for children under six." }
  - { name: Canal cruise, is: boat, area: Binnenstad, at: [52.0937, 5.1163], fame: 4, minutes: 65, tags: [views, history], setting: mixed, price: 2, hours: "11:00-17:00",
      why: "Round the newly restored moat", about: "One stretch spent decades as a main road before the water came back." }
  - { name: Janskerkhof flower market, is: market, area: Binnenstad, at: [52.0932, 5.1220], fame: 3, minutes: 30, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "Sa 08:00-16:30", best: morning,
      why: "Armfuls of tulips taken home by bike", about: "Stalls surround a Romanesque church under tall trees." }
  - { name: Utrecht Botanic Gardens, is: garden, area: Science Park, at: [52.0880, 5.1715], fame: 3, minutes: 100, tags: [nature], setting: mixed, price: 2, hours: "Mar-Nov 10:00-16:30",
      why: "An alpine rockery on top of a fort", about: "Tropical butterflies fly in the glasshouse in summer." }
  - { name: Neude, is: nightlife, area: Binnenstad, at: [52.0932, 5.1185], fame: 3, minutes: 75, tags: [nightlife, architecture], setting: mixed, price: 0, hours: "16:00-24:00", best: evening,
      why: "One enormous café terrace", about: "Look into the library for the parabolic hall of the former post office." }
eateries:
  - { name: Broodje Mario, area: Binnenstad, at: [52.0922, 5.1178], cuisine: [sandwiches], price: 1, serves: [lunch, snack], hours: "Mo-Sa 10:30-17:30", why: "The salami roll students grow up on" }
  - { name: De Oude Muntkelder, area: Binnenstad, at: [52.0928, 5.1172], cuisine: [dutch], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-20:30", kids: great, why: "Pancakes in a wharf cellar" }
  - { name: Café Olivier, area: Binnenstad, at: [52.0900, 5.1160], cuisine: [belgian], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-23:00", why: "Stew and ale in a hidden church" }
  - { name: Blauw, area: Museum Quarter, at: [52.0872, 5.1195], cuisine: [indonesian], price: 3, serves: [dinner], diets: [vegetarian], hours: "17:30-22:00", book: advised, why: "A rijsttafel that covers the table" }
