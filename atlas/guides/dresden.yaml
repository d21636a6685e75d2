name: Dresden
aka: [Dresde, Drážďany]
depth: short
country: DE
region: europe
timeZone: Europe/Berlin
at: [51.0515, 13.7395]
categories: [city]
tagline: Baroque rebuilt beside the Elbe
expect: >-
  Saxony's kings filled Dresden with pictures, jewels and porcelain, and the centre burnt in 1945 has been rebuilt around them.
  The old town is compact and rather quiet at night, when life moves across the river. Museums close on either Monday or Tuesday, so the order of days matters.
highlights: [Raphael's Sistine Madonna, The jewels of the Green Vault, The skyline from the Elbe meadows]
bestMonths: [5, 6, 7, 8, 9, 12]
nights: [2, 3]
climate:
  highC: [3, 5, 9, 15, 19, 22, 25, 24, 19, 14, 8, 4]
  lowC: [-2, -1, 1, 5, 9, 12, 14, 14, 10, 7, 2, -1]
  rainDays: [9, 8, 9, 7, 9, 9, 10, 9, 8, 8, 9, 10]
closingDays: Dec 24 off
transport: { mode: tram, kmh: 19, accessMinutes: 9, advice: "Yellow DVB trams run all night. A day ticket also covers buses and most river ferries; stamp paper tickets on board." }
areas:
  - { name: Altstadt, at: [51.0515, 13.7395], stay: true, about: "Palaces and churches on the south bank." }
  - { name: Neustadt, at: [51.0650, 13.7500], stay: true, about: "The north bank, less bombed and now full of bars." }
hubs:
  - { name: Dresden Airport, is: airport, code: DRS, at: [51.1247, 13.7660], by: train, minutes: 35, how: "The S2 runs half-hourly to Neustadt and the main station." }
  - { name: Dresden Hauptbahnhof, is: station, at: [51.0403, 13.7320], by: tram, minutes: 12, how: "Take a tram to Postplatz, or walk 20 minutes up Prager Strasse." }
dishes:
  - { name: Saxon Sauerbraten, for: meal, about: "Marinated pot roast with red cabbage and potato dumplings." }
  - { name: Eierschecke, for: snack, diets: [vegetarian], about: "A curd cake under a thick layer of baked custard." }
  - { name: Stollen, for: snack, about: "The buttery Christmas fruit loaf, sold from October." }
sights:
  - { name: Frauenkirche, aka: [Dresden Frauenkirche], is: church, area: Altstadt, at: [51.0519, 13.7415], fame: 5, minutes: 45, tags: [architecture, history, religion], setting: indoor, price: 0, hours: "Mo-Fr 10:00-11:30,13:00-17:30; Sa,Su 13:00-15:00",
      why: "Raised from its rubble in 2005", about: "Blackened original stones speckle the pale walls of the great domed church.", tip: "Weddings and rehearsals often cut weekend visits short." }
  - { name: Zwinger, is: palace, area: Altstadt, at: [51.0530, 13.7338], fame: 5, minutes: 50, tags: [architecture], setting: outdoor, price: 0, hours: "06:00-20:00", daylight: true,
      why: "A king's courtyard for parties", about: "Carved pavilions, roof walks and a nymphs' fountain built for Augustus the Strong." }
  - { name: Royal Palace and Green Vault, aka: [Residenzschloss, Dresden Castle, Grünes Gewölbe], is: museum, area: Altstadt, at: [51.0526, 13.7369], fame: 5, minutes: 170, tags: [art, history], setting: indoor, price: 2, hours: "We-Mo 10:00-17:00", book: advised,
      why: "Jewels, armour and an Ottoman tent", about: "The electors' treasury and state rooms fill the restored castle.", tip: "The Historic Green Vault needs a separate timed ticket." }
  - { name: Old Masters Gallery, aka: [Gemäldegalerie Alte Meister], is: gallery, area: Altstadt, at: [51.0535, 13.7347], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "Raphael's cherubs and two Vermeers", about: "The royal pictures include Bellotto's views of the city as it was." }
  - { name: Theaterplatz, aka: [Semperoper], is: square, area: Altstadt, at: [51.0541, 13.7358], fame: 4, minutes: 25, tags: [architecture, music], setting: outdoor, price: 0, hours: "24/7",
      why: "Semper's opera house and the court church", about: "Wagner and Strauss had premieres here, and tours run between rehearsals." }
  - { name: Brühl's Terrace, is: viewpoint, area: Altstadt, at: [51.0533, 13.7420], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A promenade over the paddle steamers", about: "Half a kilometre of old rampart along the river." }
  - { name: Procession of Princes, aka: [Fürstenzug], is: landmark, area: Altstadt, at: [51.0528, 13.7391], fame: 4, minutes: 15, tags: [art, history], setting: outdoor, price: 0, hours: "24/7",
      why: "A hundred metres of Meissen tiles", about: "Saxony's rulers ride along a wall that came through the firestorm." }
  - { name: Kunsthofpassage, is: quarter, area: Neustadt, at: [51.0680, 13.7545], fame: 3, minutes: 50, tags: [art, shopping, local-life], setting: outdoor, price: 0, hours: "09:00-22:00",
      why: "Courtyards with trumpet drainpipes", about: "Five decorated back yards in the middle of the bar district." }
  - { name: Albertinum, is: gallery, area: Altstadt, at: [51.0519, 13.7444], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00",
      why: "From Friedrich to Richter", about: "Romantic and modern art in the former arsenal." }
  - { name: Grosser Garten, aka: [Großer Garten], is: park, area: Altstadt, at: [51.0378, 13.7630], fame: 3, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A park railway staffed by children", about: "Baroque avenues and a boating lake, with small trains from spring to autumn." }
  - { name: German Hygiene Museum, is: museum, area: Altstadt, at: [51.0441, 13.7467], fame: 3, minutes: 100, tags: [science], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "The human body, hands on", about: "Home of the Transparent Woman and a children's floor on the senses." }
  - { name: Military History Museum, is: museum, area: Neustadt, at: [51.0785, 13.7602], fame: 3, minutes: 130, tags: [history, architecture], setting: indoor, price: 1, hours: "Th-Tu 10:00-18:00",
      why: "War examined without glory", about: "Daniel Libeskind drove a steel wedge through the old armoury." }
eateries:
  - { name: Sophienkeller, area: Altstadt, at: [51.0520, 13.7353], cuisine: [german], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", kids: great, why: "Saxon roasts served in costume" }
  - { name: Coselpalais, area: Altstadt, at: [51.0522, 13.7427], cuisine: [cafe, german], price: 3, serves: [lunch, dinner, snack], hours: "11:00-22:00", why: "Eierschecke in a yellow palace" }
  - { name: Raskolnikoff, area: Neustadt, at: [51.0652, 13.7548], cuisine: [european], price: 2, serves: [dinner], diets: [vegetarian], hours: "Tu-Sa 17:30-22:00", why: "Dumplings in an overgrown courtyard" }
  - { name: BrennNessel, area: Altstadt, at: [51.0548, 13.7270], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "We-Su 12:00-22:00", why: "Vegetable bakes in a house the war spared" }
