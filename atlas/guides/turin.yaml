name: Turin
aka: [Torino]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [45.0690, 7.6840]
categories: [city]
tagline: Royal arcades, mummies and chocolate
expect: >-
  Italy's first capital has straight baroque streets, gilded cafés and the Alps at the end of the view.
  Its museums are among the country's best and mostly close on Monday or Tuesday. Winter brings fog and poor air, and the Shroud is almost never on show.
highlights: [An intact tomb at the Egyptian Museum, The glass lift inside the Mole, Vermouth and snacks under the arcades]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [7, 9, 14, 18, 22, 26, 29, 28, 23, 18, 11, 7]
  lowC: [-2, -1, 3, 7, 12, 16, 18, 17, 13, 9, 3, -1]
  rainDays: [4, 4, 5, 9, 11, 9, 6, 7, 6, 7, 7, 4]
closingDays: Dec 25 off
transport: { mode: tram, kmh: 16, accessMinutes: 10, advice: "The centre is flat and arcaded. Trams cross it and one metro line runs south to Lingotto; tap a bank card or buy tickets at a tobacconist.", links: [[Centro, Superga, tram, 60], [San Salvario, Superga, tram, 75]] }
areas:
  - { name: Centro, at: [45.0690, 7.6840], stay: true, about: "The royal grid between Porta Nuova station and the palace." }
  - { name: San Salvario, at: [45.0530, 7.6820], about: "Bars behind the station, with parkland along the Po." }
  - { name: Superga, at: [45.0808, 7.7675], about: "A high wooded hill east of the river." }
hubs:
  - { name: Turin Airport, aka: [Caselle], is: airport, code: TRN, at: [45.1918, 7.6430], by: train, minutes: 50, how: "Trains run to Porta Susa about twice an hour, and coaches to Porta Nuova." }
  - { name: Torino Porta Nuova, is: station, at: [45.0622, 7.6785], by: walk, minutes: 12, how: "Follow the arcades of Via Roma straight into the centre." }
dishes:
  - { name: agnolotti del plin, for: meal, about: "Pinched pasta parcels of roast meat, served in the roasting juices." }
  - { name: vitello tonnato, for: meal, about: "Cold sliced veal under a tuna and caper sauce." }
  - { name: a bicerin, for: drink, diets: [vegetarian], about: "Coffee, chocolate and cream in layers, not to be stirred." }
sights:
  - { name: Egyptian Museum, aka: [Museo Egizio], is: museum, area: Centro, at: [45.0684, 7.6843], fame: 5, minutes: 150, tags: [history, art], setting: indoor, price: 2, hours: "09:00-18:30; Mo 09:00-14:00", kids: great, book: required,
      why: "Four floors of ancient Egypt", about: "Statues, papyri and the complete grave goods of the architect Kha and his wife." }
  - { name: Mole Antonelliana, aka: [National Museum of Cinema], is: museum, area: Centro, at: [45.0690, 7.6932], fame: 5, minutes: 135, tags: [art, views, architecture], setting: indoor, price: 2, hours: "We-Mo 09:00-19:00", kids: great, book: advised,
      why: "Film history under a giant spire", about: "Begun as a synagogue, it now holds a cinema museum with a lift rising through the open dome.", tip: "The lift needs its own timed ticket." }
  - { name: Royal Palace, aka: [Palazzo Reale, Musei Reali], is: palace, area: Centro, at: [45.0727, 7.6862], fame: 5, minutes: 150, tags: [history, art, architecture], setting: indoor, price: 2, hours: "Th-Tu 09:00-19:00",
      why: "State rooms and armour of the Savoys", about: "One ticket covers the apartments, armoury, picture gallery and Guarini's Shroud chapel." }
  - { name: Piazza San Carlo, is: square, area: Centro, at: [45.0677, 7.6826], fame: 4, minutes: 30, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Twin churches and old coffee houses", about: "An arcaded 17th-century square around a bronze duke on horseback." }
  - { name: Porta Palazzo Market, is: market, area: Centro, at: [45.0768, 7.6838], fame: 4, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Fr 07:00-13:30; Sa 07:00-18:00", best: morning,
      why: "Hundreds of stalls in one square", about: "The city's main food market, with Piedmontese growers under an iron roof at the back." }
  - { name: Valentino Park, aka: [Parco del Valentino], is: park, area: San Salvario, at: [45.0548, 7.6867], fame: 4, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Riverside lawns and rowing clubs", about: "Paths follow the Po past a French-style royal house and a rock garden." }
  - { name: Automobile Museum, aka: [MAUTO, Museo Nazionale dell'Automobile], is: museum, area: San Salvario, at: [45.0318, 7.6740], fame: 4, minutes: 110, tags: [science, history], setting: indoor, price: 2, hours: "10:00-19:00; Mo 10:00-14:00", kids: great,
      why: "From steam carriages to Ferraris", about: "Fiat's home town tells the story of the car with theatrical sets and a starting grid of racers." }
  - { name: Turin Cathedral, aka: [Duomo di Torino], is: church, area: Centro, at: [45.0733, 7.6853], fame: 3, minutes: 25, tags: [religion], setting: indoor, price: 0, hours: "10:00-12:30,16:00-18:00",
      why: "Where the Shroud is kept", about: "A plain Renaissance church with the relic sealed from view in a side chapel." }
  - { name: Monte dei Cappuccini, is: viewpoint, area: Centro, at: [45.0597, 7.6972], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The Mole against the Alps", about: "A church terrace ten minutes uphill from the far bank of the river." }
  - { name: Palazzo Madama, is: museum, area: Centro, at: [45.0710, 7.6857], fame: 3, minutes: 75, tags: [art, architecture], setting: indoor, price: 2, hours: "We-Mo 10:00-18:00", kids: dull,
      why: "Roman gate, castle and palace in one", about: "Medieval carving, ceramics and a portrait by Antonello da Messina behind a baroque front." }
  - { name: Basilica of Superga, is: church, area: Superga, at: [45.0808, 7.7675], fame: 3, minutes: 75, tags: [views, history, religion], setting: mixed, price: 1, hours: "Th-Tu 10:30-17:00", daylight: true,
      why: "Royal tombs up a rack railway", about: "Juvarra's domed church, with a memorial behind it to the Torino team killed here in 1949." }
  - { name: Quadrilatero Romano, is: nightlife, area: Centro, at: [45.0755, 7.6805], fame: 3, minutes: 75, tags: [nightlife, food], setting: mixed, price: 0, hours: "18:00-01:00", best: evening, kids: dull,
      why: "Vermouth in the oldest streets", about: "Bar tables fill the Roman grid around Piazza Emanuele Filiberto." }
eateries:
  - { name: Caffè Al Bicerin, area: Centro, at: [45.0764, 7.6791], cuisine: [cafe], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "Th-Tu 09:00-19:00; Aug off", why: "A tiny panelled café from 1763" }
  - { name: Porto di Savona, area: Centro, at: [45.0654, 7.6934], cuisine: [piedmontese], price: 2, serves: [lunch, dinner], hours: "12:30-14:30,19:30-22:30", why: "Agnolotti at an old coaching inn" }
  - { name: Tre Galline, area: Centro, at: [45.0758, 7.6812], cuisine: [piedmontese], price: 3, serves: [dinner], hours: "Mo-Sa 19:30-22:00", book: advised, why: "Boiled meats carved from the trolley" }
  - { name: Eataly Lingotto, area: San Salvario, at: [45.0346, 7.6670], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,19:00-22:00", kids: great, why: "The first Eataly, in a vermouth works" }
