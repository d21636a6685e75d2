name: Basel
aka: [Bâle, Basle, Basilea]
depth: short
country: CH
region: europe
timeZone: Europe/Zurich
at: [47.5570, 7.5890]
categories: [city]
tagline: Art on the Rhine, at three borders
expect: "Pharmaceutical fortunes have given Basel more good museums and modern buildings than a town of its size should have. In summer people float down the Rhine with their clothes in a bag. Rooms are unobtainable during Art Basel in June, and normal life stops for three days of carnival."
highlights: [Monet by the pond at the Beyeler, A ferry driven by the current, Tinguely's clanking machines]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [5, 7, 12, 16, 20, 24, 26, 25, 21, 15, 9, 6]
  lowC: [-1, 0, 3, 6, 10, 13, 15, 15, 11, 7, 3, 0]
  rainDays: [9, 8, 9, 9, 12, 11, 10, 10, 9, 10, 10, 11]
closingDays: Dec 24,Dec 25 off
transport: { mode: tram, kmh: 18, accessMinutes: 9, advice: "The BaselCard from your hotel gives free trams and museum discounts. Carry a passport for Vitra, which is in Germany.", links: [[Weil am Rhein, Grossbasel, bus, 40]] }
areas:
  - { name: Grossbasel, aka: [Old Town], at: [47.5560, 7.5890], stay: true, about: "The hilly old town on the south bank." }
  - { name: Kleinbasel, at: [47.5610, 7.5990], stay: true, about: "The sunny, less formal north bank." }
  - { name: Riehen, at: [47.5880, 7.6510], about: "A village suburb on tram 6." }
  - { name: Weil am Rhein, at: [47.6020, 7.6190], about: "The German town next door." }
hubs:
  - { name: EuroAirport, is: airport, code: BSL, at: [47.5995, 7.5320], by: bus, minutes: 35, how: "Leave by the Swiss exit for bus 50." }
  - { name: Basel SBB, is: station, at: [47.5475, 7.5897], by: tram, minutes: 12, how: "Trams 8 and 11 run to Marktplatz." }
dishes:
  - { name: Läckerli, for: snack, diets: [vegetarian], about: "Hard honey biscuits with peel and kirsch." }
  - { name: Mehlsuppe, for: meal, about: "Browned flour soup with cheese, eaten at carnival." }
  - { name: onion tart, for: snack, about: "The soup's usual companion." }
sights:
  - { name: Kunstmuseum Basel, is: gallery, area: Grossbasel, at: [47.5541, 7.5942], fame: 5, minutes: 150, tags: [art], setting: indoor, price: 3, hours: "Tu-Su 10:00-18:00",
      why: "Holbein, and Picassos voted for", about: "The city has owned a public collection since 1661." }
  - { name: Fondation Beyeler, is: gallery, area: Riehen, at: [47.5881, 7.6510], fame: 5, minutes: 120, tags: [art, architecture], setting: indoor, price: 3, hours: "10:00-18:00", everyDay: true,
      why: "Modern masters facing cornfields", about: "Renzo Piano's daylit pavilion mounts major loan shows." }
  - { name: Basel Minster, aka: [Basler Münster], is: church, area: Grossbasel, at: [47.5564, 7.5924], fame: 4, minutes: 50, tags: [religion, views], setting: mixed, price: 0, hours: "11:30-16:00",
      why: "Red stone and Erasmus's grave", about: "Cloisters lead to the Pfalz terrace above the river." }
  - { name: Marktplatz and Town Hall, aka: [Basel Town Hall], is: square, area: Grossbasel, at: [47.5582, 7.5880], fame: 4, minutes: 50, tags: [architecture, food], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "A blood-red, frescoed town hall", about: "Craftsmen's lanes climb from the stalls towards the Spalen gate." }
  - { name: Museum Tinguely, is: gallery, area: Kleinbasel, at: [47.5592, 7.6122], fame: 4, minutes: 85, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 11:00-18:00", kids: great,
      why: "Stamp on a button to start the art", about: "Scrap-iron machines rattle, drum and draw." }
  - { name: Minster ferry, is: boat, area: Grossbasel, at: [47.5570, 7.5935], fame: 4, minutes: 20, tags: [local-life], setting: outdoor, price: 1, hours: "11:00-17:00", kids: great,
      why: "Across the Rhine with no engine", about: "A wire and the current do all the work." }
  - { name: Rhine promenade, aka: [Mittlere Brücke], is: quarter, area: Kleinbasel, at: [47.5605, 7.5912], fame: 3, minutes: 50, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Steps that catch the evening sun", about: "Kiosks serve drinks as swimmers drift by." }
  - { name: Vitra Design Museum, is: museum, area: Weil am Rhein, at: [47.6027, 7.6183], fame: 4, minutes: 160, tags: [architecture, art], setting: mixed, price: 2, hours: "10:00-18:00",
      why: "A chair factory built by star architects", about: "Gehry, Hadid and Ando share a campus with a tall slide." }
  - { name: Basel Zoo, is: zoo, area: Grossbasel, at: [47.5485, 7.5805], fame: 3, minutes: 170, tags: [animals], setting: outdoor, price: 2, hours: "08:00-17:30", kids: great, everyDay: true,
      why: "Indian rhinos near the station", about: "The country's oldest zoo is laid out as a shady park." }
  - { name: Basel Paper Mill, is: museum, area: Grossbasel, at: [47.5547, 7.6032], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 2, hours: "Tu-Fr,Su 11:00-17:00; Sa 13:00-17:00", kids: great,
      why: "Make a sheet and print on it", about: "A waterwheel still drives the hammers." }
  - { name: Tinguely Fountain, is: landmark, area: Grossbasel, at: [47.5537, 7.5906], fame: 3, minutes: 15, tags: [art], setting: outdoor, price: 0, hours: "24/7",
      why: "Ten contraptions playing with water", about: "They stand where the old theatre's stage was." }
  - { name: University Botanical Garden, aka: [Spalentor], is: garden, area: Grossbasel, at: [47.5585, 7.5817], fame: 2, minutes: 40, tags: [nature], setting: mixed, price: 0, hours: "09:00-17:00",
      why: "A tropical house by the city gate", about: "Giant water lilies grow under a dome in summer." }
eateries:
  - { name: Markthalle, area: Grossbasel, at: [47.5493, 7.5872], cuisine: [food-hall], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 11:00-21:30; Su,Mo 11:00-15:00", kids: great,
      why: "World food under a concrete dome" }
  - { name: Restaurant Kunsthalle, area: Grossbasel, at: [47.5537, 7.5912], cuisine: [swiss], price: 4, serves: [lunch, dinner], hours: "Mo-Sa 12:00-14:00,18:00-22:00",
      why: "The art world's dining room" }
  - { name: Volkshaus, area: Kleinbasel, at: [47.5618, 7.5935], cuisine: [french, swiss], price: 3, serves: [lunch, dinner], hours: "Mo-Fr 11:30-14:00,18:00-22:00; Sa 18:00-22:00",
      why: "A brasserie by Herzog and de Meuron" }
  - { name: Unternehmen Mitte, area: Grossbasel, at: [47.5565, 7.5883], cuisine: [cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Sa 09:00-18:00", why: "Coffee in a former banking hall" }
