name: Munich
aka: [München, Muenchen, Monaco di Baviera]
depth: full
country: DE
region: europe
timeZone: Europe/Berlin
at: [48.1374, 11.5755]
categories: [city]
tagline: Beer gardens within sight of the Alps
expect: >-
  Munich rebuilt its royal centre after the war and remains orderly, green and well off, with picture galleries to rival any capital's.
  In warm weather life moves to the beer gardens and the banks of the Isar.
  Shops shut on Sundays, most museums on Mondays, and some old inns still prefer cash.
  Oktoberfest, from mid-September to early October, fills every bed at three times the price.
highlights:
  - A litre of lager under chestnut trees
  - The painted vault of the Residenz Antiquarium
  - White sausage and a pretzel before noon
  - Meadows and streams in the English Garden
  - Neuschwanstein on its crag
bestMonths: [5, 6, 7, 9, 12]
nights: [3, 5]
climate:
  highC: [4, 6, 10, 15, 19, 23, 25, 25, 20, 15, 8, 5]
  lowC: [-2, -2, 2, 5, 9, 13, 15, 14, 10, 6, 2, -1]
  rainDays: [10, 9, 10, 10, 12, 13, 12, 11, 10, 9, 10, 11]
closingDays: Dec 24,Dec 25 off
transport:
  mode: metro
  kmh: 25
  accessMinutes: 11
  advice: >-
    The old town is walkable, and a zone M day ticket covers U-Bahn, S-Bahn, trams and buses for the rest.
    A group day ticket for up to five soon pays for itself. There are no gates, so buy before boarding.
    The central S-Bahn tunnel often closes for works at night and at weekends.
  links:
    - [Nymphenburg, Altstadt, tram, 35]
    - [Nymphenburg, Maxvorstadt, tram, 35]
areas:
  - { name: Altstadt, aka: [Old Town], at: [48.1380, 11.5755], stay: true,
      about: "Churches, beer halls and the palace inside the ring of the old walls." }
  - { name: Maxvorstadt, aka: [Kunstareal], at: [48.1475, 11.5670], stay: true,
      about: "A neoclassical grid of museums and student cafés." }
  - { name: Schwabing and Lehel, at: [48.1490, 11.5880], stay: true,
      about: "Handsome residential streets along the edge of the English Garden." }
  - { name: Isarvorstadt, aka: [Glockenbachviertel], at: [48.1305, 11.5770], stay: true,
      about: "Bars and small shops between the market and the river." }
  - { name: Haidhausen, at: [48.1325, 11.5940],
      about: "The old brewery quarter on the high east bank." }
  - { name: Nymphenburg, at: [48.1570, 11.5060],
      about: "The summer palace and its parks in the west." }
  - { name: Olympiapark, at: [48.1750, 11.5540],
      about: "The 1972 Games site and the BMW works." }
  - { name: Theresienwiese, at: [48.1320, 11.5460],
      about: "The Oktoberfest ground, bare for most of the year." }
  - { name: Thalkirchen, at: [48.1020, 11.5530],
      about: "River woods and gravel banks in the south." }
  - { name: Fröttmaning, at: [48.2170, 11.6230],
      about: "Heathland and the football stadium on the northern boundary." }
hubs:
  - { name: Munich Airport, aka: [Flughafen München], is: airport, code: MUC, at: [48.3537, 11.7860], by: train, minutes: 50,
      how: "The S8 reaches Marienplatz in about 40 minutes and leaves every 20." }
  - { name: Munich Central Station, aka: [München Hauptbahnhof], is: station, at: [48.1403, 11.5590], by: train, minutes: 15,
      how: "Any eastbound S-Bahn is two stops from Marienplatz; allow time for diversions round the building works." }
dishes:
  - { name: Weisswurst, for: meal, about: "Poached veal sausages, peeled and eaten before noon with sweet mustard." }
  - { name: Schweinshaxe, for: meal, about: "Roast pork knuckle with crackling and a potato dumpling." }
  - { name: Käsespätzle, for: meal, diets: [vegetarian], about: "Egg noodles tossed in mountain cheese under fried onions." }
  - { name: Obatzda with a pretzel, for: snack, about: "Ripe Camembert mashed with butter and paprika." }
  - { name: a Leberkäse roll, for: snack, about: "A hot slab of smooth meat loaf from any butcher." }
  - { name: Helles, for: drink, about: "The soft pale lager, often served by the litre in beer gardens." }
sights:
  - { name: Marienplatz, aka: [Glockenspiel, New Town Hall, Neues Rathaus], is: square, area: Altstadt, at: [48.1374, 11.5755], fame: 5, minutes: 35, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Clockwork knights on the town hall", about: "The central square lies below a neo-Gothic tower whose figures joust and dance.", tip: "They perform at 11:00 and noon, and also at 17:00 from March to October." }
  - { name: Munich Residenz, aka: [Residenz], is: palace, area: Altstadt, at: [48.1405, 11.5783], fame: 5, minutes: 160, tags: [history, art, architecture], setting: indoor, price: 2, hours: "10:00-17:00; Apr-Oct 15 09:00-18:00; Jan 1,Dec 31 off",
      why: "Four centuries of Wittelsbach display", about: "More than a hundred rooms include a Renaissance hall of busts, with the crowns in a separate treasury." }
  - { name: English Garden, aka: [Englischer Garten, Monopteros, Eisbach], is: park, area: Schwabing and Lehel, at: [48.1497, 11.5905], fame: 5, minutes: 100, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Meadows, streams and a pagoda", about: "A park of 1789 that runs for five kilometres north from the edge of the old town.", tip: "The Eisbach is fast and cold and has drowned people, so stay on the bank." }
  - { name: Nymphenburg Palace, aka: [Schloss Nymphenburg], is: palace, area: Nymphenburg, at: [48.1582, 11.5036], fame: 5, minutes: 100, tags: [history, architecture], setting: indoor, price: 2, hours: "10:00-16:00; Apr-Oct 15 09:00-18:00; Jan 1,Dec 31 off",
      why: "A summer palace 600 metres wide", about: "Ludwig II's birthplace has a rococo hall, his grandfather's Gallery of Beauties and a stable of gilded sleighs." }
  - { name: Viktualienmarkt, is: market, area: Altstadt, at: [48.1351, 11.5763], fame: 4, minutes: 50, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo-Fr 09:00-18:00; Sa 09:00-15:00; Jan 1,Jan 6,May 1,Aug 15,Oct 3,Nov 1,Dec 26 off", best: morning,
      why: "Picnic supplies round a maypole", about: "Over a hundred stalls of cheese, pickles and sausage surround a beer garden where you may eat what you buy." }
  - { name: Hofbräuhaus, aka: [Hofbräuhaus am Platzl], is: nightlife, area: Altstadt, at: [48.1376, 11.5798], fame: 4, minutes: 80, tags: [nightlife, music, history], setting: indoor, price: 2, hours: "11:00-24:00", best: evening,
      why: "Brass band, benches and litre mugs", about: "The state brewery's vaulted hall seats over a thousand, mostly visitors, while regulars keep their steins in a safe." }
  - { name: Deutsches Museum, is: museum, area: Isarvorstadt, at: [48.1292, 11.5822], fame: 4, minutes: 200, tags: [science], setting: indoor, price: 2, hours: "09:00-17:00; Jan 1,Nov 1,Dec 31 off", kids: great,
      why: "Aircraft, robots and things to press", about: "Even with half the island building under renovation, the science museum takes most of a day." }
  - { name: Alte Pinakothek, is: gallery, area: Maxvorstadt, at: [48.1484, 11.5700], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00; May 1,Dec 31 off", kids: dull,
      why: "Dürer's self-portrait and acres of Rubens", about: "The old masters hang in a gallery whose bomb damage was left visible in plain brick." }
  - { name: St Peter's tower, aka: [Alter Peter, Peterskirche], is: viewpoint, area: Altstadt, at: [48.1365, 11.5756], fame: 4, minutes: 45, tags: [views, religion], setting: mixed, price: 1, hours: "09:00-18:00", effort: hard, daylight: true,
      why: "Marienplatz below, the Alps beyond", about: "About 300 narrow wooden steps lead to a caged balcony on the oldest parish church." }
  - { name: Frauenkirche, aka: [Munich Cathedral], is: church, area: Altstadt, at: [48.1386, 11.5730], fame: 4, minutes: 35, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:00; Su 13:00-17:00",
      why: "Twin domes and the Devil's footprint", about: "The plain brick cathedral sets the height limit for the centre, and a paid lift goes up the south tower." }
  - { name: Asam Church, aka: [Asamkirche], is: church, area: Altstadt, at: [48.1351, 11.5696], fame: 4, minutes: 20, tags: [art, religion], setting: indoor, price: 0, hours: "09:00-17:00; Fr,Su 13:00-17:00",
      why: "All of baroque in an eight-metre gap", about: "Two artist brothers built it beside their house as a private chapel and showroom." }
  - { name: BMW Museum, is: museum, area: Olympiapark, at: [48.1768, 11.5591], fame: 4, minutes: 100, tags: [science, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 26,Dec 31 off",
      why: "From aero engines to the bubble car", about: "Ramps wind through a century of cars and motorcycles inside a silver bowl." }
  - { name: BMW Welt, is: landmark, area: Olympiapark, at: [48.1770, 11.5565], fame: 3, minutes: 50, tags: [architecture, science], setting: indoor, price: 0, hours: "09:00-18:00; Jan 1,Dec 26,Dec 31 off", kids: great,
      why: "Sit in the new models for nothing", about: "Buyers collect their cars in a showroom under a twisting cloud of steel and glass." }
  - { name: Olympic Park, aka: [Olympiapark, Olympiaberg], is: park, area: Olympiapark, at: [48.1699, 11.5517], fame: 4, minutes: 75, tags: [views, architecture, sport], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Tent roofs seen from a rubble hill", about: "A mound of war debris overlooks the lake and the canopies of 1972.", tip: "The stadium and tower are under long renovation, but the grounds are open." }
  - { name: Nymphenburg park, aka: [Schlosspark Nymphenburg], is: park, area: Nymphenburg, at: [48.1580, 11.4990], fame: 3, minutes: 70, tags: [nature, architecture], setting: outdoor, price: 0, hours: "07:00-18:00; May-Sep 07:00-21:00", everyDay: true,
      why: "Canals, deer and hidden pavilions", about: "The woods behind the palace conceal the mirrored Amalienburg lodge, which opens from April to mid-October." }
  - { name: Odeonsplatz and Hofgarten, aka: [Odeonsplatz, Hofgarten], is: square, area: Altstadt, at: [48.1425, 11.5778], fame: 3, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Munich pretending to be Italy", about: "The square where Hitler's 1923 putsch was stopped opens on to an arcaded garden of boules players." }
  - { name: Theatine Church, aka: [Theatinerkirche], is: church, area: Altstadt, at: [48.1420, 11.5768], fame: 3, minutes: 20, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00; Su 13:30-17:00",
      why: "Yellow outside, all white within", about: "An electress had it built in thanks for an heir and smothered it in stucco." }
  - { name: Pinakothek der Moderne, is: gallery, area: Maxvorstadt, at: [48.1472, 11.5722], fame: 3, minutes: 110, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Th 10:00-20:00; May 1,Dec 31 off",
      why: "Modern art above, design below", about: "Beckmann and Beuys share a white rotunda with streamlined cars and early computers." }
  - { name: Lenbachhaus, is: gallery, area: Maxvorstadt, at: [48.1468, 11.5637], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Th 10:00-20:00",
      why: "Kandinsky, Marc and the Blue Rider", about: "Gabriele Münter hid these paintings from the Nazis and later gave them to the city." }
  - { name: Nazi Documentation Centre, aka: [NS-Dokumentationszentrum], is: museum, area: Maxvorstadt, at: [48.1454, 11.5676], fame: 3, minutes: 110, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 10:00-19:00", kids: dull,
      why: "Why the Nazi party grew up here", about: "A white cube on the site of the party headquarters sets out the city's part in photographs and text." }
  - { name: Glyptothek, aka: [Königsplatz], is: museum, area: Maxvorstadt, at: [48.1465, 11.5657], fame: 3, minutes: 60, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "The sleeping Barberini Faun", about: "Ludwig I's Greek and Roman sculpture stands in bare brick halls." }
  - { name: Museum Brandhorst, is: gallery, area: Maxvorstadt, at: [48.1482, 11.5742], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "A whole floor of Cy Twombly", about: "Behind 36,000 coloured ceramic rods there is also a large holding of Warhol." }
  - { name: Bavarian National Museum, aka: [Bayerisches Nationalmuseum], is: museum, area: Schwabing and Lehel, at: [48.1431, 11.5910], fame: 2, minutes: 100, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Limewood saints and porcelain clowns", about: "Period rooms hold Riemenschneider's carving, armour and Nymphenburg figures." }
  - { name: Haus der Kunst, is: gallery, area: Schwabing and Lehel, at: [48.1440, 11.5860], fame: 2, minutes: 70, tags: [art, history], setting: indoor, price: 2, hours: "We-Mo 10:00-20:00",
      why: "New art in Hitler's showpiece", about: "A colonnaded hall of 1937 now shows the sort of work its builders banned." }
  - { name: Allianz Arena, aka: [FC Bayern Museum], is: stadium, area: Fröttmaning, at: [48.2188, 11.6247], fame: 3, minutes: 150, tags: [sport, architecture], setting: mixed, price: 3, hours: "10:00-18:00; Jan 1,Dec 31 off", kids: great, book: advised,
      why: "Bayern's trophies and players' tunnel", about: "The stadium wrapped in air cushions runs tours on days without a match." }
  - { name: Hellabrunn Zoo, aka: [Tierpark Hellabrunn], is: zoo, area: Thalkirchen, at: [48.1005, 11.5517], fame: 3, minutes: 200, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Animals by continent in river woods", about: "Streams take the place of many fences in this large zoo on the Isar floodplain." }
  - { name: Cuvilliés Theatre, is: landmark, area: Altstadt, at: [48.1412, 11.5793], fame: 3, minutes: 20, tags: [architecture, music], setting: indoor, price: 1, hours: "14:00-17:00; Jan 1,Dec 31 off",
      why: "Where Mozart's Idomeneo opened", about: "The red and gold rococo boxes were hidden during the war and reassembled inside the Residenz." }
  - { name: Bavarian State Opera, aka: [National Theatre Munich, Nationaltheater], is: show, area: Altstadt, at: [48.1397, 11.5790], fame: 3, minutes: 180, tags: [music], setting: indoor, price: 4, hours: "19:00-22:00; Aug-Sep off", best: evening, book: required, kids: dull,
      why: "Opera in the house of Wagner premieres", about: "There is opera or ballet on most nights of the season, with cheap standing places." }
  - { name: Gärtnerplatz, aka: [Glockenbachviertel], is: nightlife, area: Isarvorstadt, at: [48.1317, 11.5760], fame: 3, minutes: 75, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Small bars instead of beer halls", about: "A round, flowery square is the starting point for the gay quarter and its side streets." }
  - { name: Munich Botanical Garden, aka: [Botanischer Garten München-Nymphenburg], is: garden, area: Nymphenburg, at: [48.1637, 11.5020], fame: 2, minutes: 80, tags: [nature], setting: mixed, price: 1, hours: "09:00-16:00; Apr-Sep 09:00-18:00; Dec 31 off",
      why: "Alpine beds and warm glasshouses", about: "A gate links its fern gorge and rhododendrons to the palace park." }
  - { name: Flaucher, aka: [Isar river banks], is: nature, area: Thalkirchen, at: [48.1075, 11.5565], fame: 2, minutes: 70, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "The city's gravel beach", about: "A long wooden footbridge crosses shallows where people grill and sunbathe, some of them naked." }
  - { name: Transport Museum, aka: [Deutsches Museum Verkehrszentrum], is: museum, area: Theresienwiese, at: [48.1328, 11.5430], fame: 2, minutes: 100, tags: [science, history], setting: indoor, price: 1, hours: "09:00-17:00; Jan 1,Nov 1,Dec 31 off", kids: great,
      why: "Three halls of trains, trams and cars", about: "Old trade fair buildings house the Deutsches Museum's land vehicles." }
  - { name: Bavaria statue, is: landmark, area: Theresienwiese, at: [48.1307, 11.5459], fame: 2, minutes: 30, tags: [views, history], setting: outdoor, price: 1, hours: "Apr-Oct 10 09:00-18:00", effort: moderate,
      why: "Climb inside a bronze giant's head", about: "The 18-metre figure has watched over the Oktoberfest ground since 1850." }
  - { name: St Michael's Church, aka: [Michaelskirche], is: church, area: Altstadt, at: [48.1387, 11.5703], fame: 2, minutes: 25, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:30; Su 13:00-16:00",
      why: "Ludwig II's coffin under a huge vault", about: "The Jesuits' Renaissance church has a barrel roof twenty metres across and a royal crypt." }
  - { name: Museum of Egyptian Art, aka: [Staatliches Museum Ägyptischer Kunst], is: museum, area: Maxvorstadt, at: [48.1470, 11.5685], fame: 2, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Pharaohs in a concrete tomb", about: "Broad steps descend to daylit underground halls of statuary." }
  - { name: Jewish Museum Munich, aka: [Jüdisches Museum München], is: museum, area: Altstadt, at: [48.1344, 11.5723], fame: 2, minutes: 55, tags: [history, religion], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "A community lost and re-established", about: "Voices and a few chosen objects tell the story, beside the synagogue opened in 2006." }
eateries:
  - { name: Schneider Bräuhaus, aka: [Weisses Bräuhaus], area: Altstadt, at: [48.1363, 11.5785], cuisine: [bavarian], price: 2, serves: [breakfast, lunch, dinner], hours: "09:00-23:00",
      why: "Wheat beer, white sausage and offal" }
  - { name: Augustiner Stammhaus, area: Altstadt, at: [48.1385, 11.5688], cuisine: [bavarian], price: 2, serves: [lunch, dinner], hours: "11:00-23:00",
      why: "Roast pork in a shell-lined hall" }
  - { name: Nürnberger Bratwurst Glöckl, area: Altstadt, at: [48.1381, 11.5740], cuisine: [bavarian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:00-23:00",
      why: "Little sausages off a beechwood fire" }
  - { name: Andechser am Dom, area: Altstadt, at: [48.1383, 11.5735], cuisine: [bavarian], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", book: advised,
      why: "Monastery beer below the cathedral" }
  - { name: Spatenhaus an der Oper, area: Altstadt, at: [48.1398, 11.5773], cuisine: [bavarian], price: 3, serves: [lunch, dinner], hours: "11:30-23:00", book: advised,
      why: "Duck and dumplings on white linen" }
  - { name: Prinz Myshkin, area: Altstadt, at: [48.1360, 11.5705], cuisine: [vegetarian], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 12:00-22:00",
      why: "Meat-free under high vaults since 1984" }
  - { name: Café Frischhut, aka: [Schmalznudel], area: Altstadt, at: [48.1347, 11.5748], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "Mo-Sa 09:00-18:00", kids: great,
      why: "Doughnuts fried as you watch" }
  - { name: Münchner Suppenküche, area: Altstadt, at: [48.1348, 11.5758], cuisine: [soup], price: 1, serves: [lunch], diets: [vegetarian], hours: "Mo-Sa 10:00-17:00",
      why: "A hot bowl among the market stalls" }
  - { name: Café Luitpold, area: Altstadt, at: [48.1430, 11.5748], cuisine: [cafe], price: 3, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "09:00-19:00",
      why: "Tortes in a coffee house of 1888" }
  - { name: Augustiner-Keller, area: Maxvorstadt, at: [48.1435, 11.5515], cuisine: [bavarian], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-23:30", kids: great,
      why: "Lager from wooden casks, 5,000 seats" }
  - { name: Alter Simpl, area: Maxvorstadt, at: [48.1510, 11.5762], cuisine: [bavarian], price: 2, serves: [lunch, dinner], hours: "12:00-23:00",
      why: "The satirists' dark old pub" }
  - { name: Steinheil 16, area: Maxvorstadt, at: [48.1497, 11.5645], cuisine: [german], price: 1, serves: [lunch, dinner], hours: "11:00-23:00",
      why: "Student-sized schnitzel" }
  - { name: Chinese Tower beer garden, aka: [Chinesischer Turm], area: Schwabing and Lehel, at: [48.1526, 11.5920], cuisine: [bavarian], price: 2, serves: [lunch, dinner, drinks], hours: "Apr-Oct 15 11:00-21:00", kids: great,
      why: "Roast chicken round the pagoda", tip: "It opens only in dry weather, and you may bring your own food." }
  - { name: Tantris, area: Schwabing and Lehel, at: [48.1703, 11.5885], cuisine: [fine-dining, french], price: 4, serves: [lunch, dinner], hours: "We-Sa 12:00-16:00,18:30-24:00", book: required, kids: no,
      why: "Grand cooking in 1971 orange" }
  - { name: Wirtshaus in der Au, area: Haidhausen, at: [48.1292, 11.5870], cuisine: [bavarian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "17:00-23:00; Sa,Su 11:00-23:00", book: advised,
      why: "Dumplings of every colour" }
  - { name: Hofbräukeller, area: Haidhausen, at: [48.1345, 11.5955], cuisine: [bavarian], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", kids: great,
      why: "The Hofbräu that residents use" }
  - { name: Fraunhofer, aka: [Wirtshaus im Fraunhofer], area: Isarvorstadt, at: [48.1308, 11.5728], cuisine: [bavarian], price: 2, serves: [dinner], diets: [vegetarian], hours: "17:00-23:30",
      why: "Shared tables under smoky stucco" }
  - { name: Königlicher Hirschgarten, area: Nymphenburg, at: [48.1497, 11.5112], cuisine: [bavarian], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:30-22:00", kids: great,
      why: "Grilled mackerel beside a deer pen" }
dayTrips:
  - name: Neuschwanstein
    aka: [Hohenschwangau, Füssen]
    at: [47.5560, 10.7395]
    by: train
    minutes: 150
    how: "Take a regional train to Füssen and the connecting bus to Hohenschwangau; a Bayern-Ticket covers both."
    about: "Ludwig II's castles at the foot of the Alps."
    sights:
      - { name: Neuschwanstein Castle, aka: [Schloss Neuschwanstein], is: castle, at: [47.5576, 10.7498], fame: 5, minutes: 120, tags: [architecture, history, views], setting: mixed, price: 2, hours: "10:00-16:00; Apr-Oct 15 09:00-18:00; Jan 1,Dec 31 off", effort: moderate, book: required, kids: great,
          why: "A recluse's Wagnerian fantasy", about: "A half-hour tour covers the few rooms that were finished before the king's death in 1886.", tip: "The gate is a 40-minute climb from the bus, and latecomers lose their slot." }
      - { name: Hohenschwangau Castle, is: castle, at: [47.5556, 10.7363], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 3, hours: "10:00-16:00; Jan 1,Dec 31 off", effort: moderate, book: advised,
          why: "The yellow castle of Ludwig's boyhood", about: "His father's summer home is painted throughout with German legends." }
      - { name: Alpsee, is: nature, at: [47.5535, 10.7360], fame: 2, minutes: 35, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
          why: "Clear water between wooded peaks", about: "A level shore path starts a few minutes from the ticket office." }
  - name: Dachau
    at: [48.2650, 11.4500]
    by: train
    minutes: 45
    how: "Ride the S2 to Dachau and change to bus 726 for the memorial."
    about: "An old market town and the site of the first permanent Nazi concentration camp."
    sights:
      - { name: Dachau Memorial Site, aka: [Dachau concentration camp, KZ-Gedenkstätte Dachau], is: museum, at: [48.2680, 11.4665], fame: 4, minutes: 210, tags: [history], setting: mixed, price: 0, hours: "09:00-17:00", kids: no,
          why: "The camp that was the model for the rest", about: "More than 200,000 people were held here and some 41,500 died; the site is not advised for under-13s." }
      - { name: Dachau Palace garden, aka: [Dachau Palace], is: garden, at: [48.2587, 11.4328], fame: 2, minutes: 40, tags: [nature, views], setting: outdoor, price: 0, hours: "08:00-17:00",
          why: "A quiet terrace afterwards", about: "Apple trees and a lime arbour look south over Munich from the top of the old town." }
  - name: Salzburg
    at: [47.7990, 13.0450]
    by: train
    minutes: 130
    how: "Trains run at least hourly and take under two hours. Carry a passport, as the border is checked."
    about: "Mozart's baroque birthplace, just inside Austria."
    sights:
      - { name: Hohensalzburg Fortress, is: castle, at: [47.7950, 13.0475], fame: 4, minutes: 110, tags: [history, views], setting: mixed, price: 2, hours: "09:30-17:00", kids: great,
          why: "The archbishops' white stronghold", about: "A funicular rises to bastions with the domes on one side and the mountains on the other." }
      - { name: Getreidegasse, is: quarter, at: [47.8000, 13.0430], fame: 4, minutes: 70, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7",
          why: "Iron shop signs on Mozart's street", about: "Passages run through the houses towards the market and the cathedral squares." }
      - { name: Mirabell Gardens, is: garden, at: [47.8048, 13.0420], fame: 3, minutes: 35, tags: [nature], setting: outdoor, price: 0, hours: "07:00-18:00",
          why: "The Do-Re-Mi steps and fountain", about: "Formal beds on the walk from the station line up with the fortress." }
    eateries:
      - { name: Sternbräu, at: [47.8008, 13.0405], cuisine: [austrian], price: 2, serves: [lunch, dinner], hours: "11:30-22:00",
          why: "Schnitzel in an old brewery court" }
