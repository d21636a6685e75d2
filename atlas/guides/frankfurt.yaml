name: Frankfurt
aka: [Frankfurt am Main, Francfort]
depth: short
country: DE
region: europe
timeZone: Europe/Berlin
at: [50.1120, 8.6810]
categories: [city]
tagline: Bank towers and cider taverns
expect: >-
  Germany's money capital is small under its skyline, with a rebuilt old town and a row of good museums along the Main.
  Trade fairs send room prices up, shops shut on Sundays and most museums on Mondays. The streets facing the main station have an open drug scene.
highlights: [Old masters at the Städel, The skyline from the Iron Bridge, Apple wine on a Sachsenhausen bench]
bestMonths: [5, 6, 7, 8, 9, 12]
nights: [1, 3]
climate:
  highC: [5, 7, 12, 17, 20, 24, 26, 26, 21, 15, 9, 5]
  lowC: [-1, 0, 2, 6, 10, 13, 15, 14, 11, 7, 3, 0]
  rainDays: [10, 8, 9, 8, 9, 9, 10, 9, 8, 9, 10, 11]
closingDays: Jan 1,Dec 24,Dec 25,Dec 31 off
transport: { mode: metro, kmh: 24, accessMinutes: 11, advice: "RMV tickets cover the U-Bahn, S-Bahn, trams and buses. Buy before boarding; the airport lies in a dearer zone." }
areas:
  - { name: Altstadt, aka: [Innenstadt], at: [50.1115, 8.6815], stay: true, about: "The rebuilt core between the river and the shopping streets." }
  - { name: Sachsenhausen, at: [50.1035, 8.6820], stay: true, about: "Museums and cider houses on the south bank." }
  - { name: Westend, at: [50.1200, 8.6580], about: "Villas and parks behind the bank towers." }
hubs:
  - { name: Frankfurt Airport, is: airport, code: FRA, at: [50.0505, 8.5715], by: train, minutes: 30, how: "S8 and S9 trains run from beneath Terminal 1 to Hauptwache." }
  - { name: Frankfurt Hauptbahnhof, is: station, at: [50.1071, 8.6638], by: metro, minutes: 12, how: "S-Bahn trains from the lower level reach Hauptwache in two stops." }
dishes:
  - { name: green sauce, for: meal, diets: [vegetarian], about: "Seven herbs in cold soured cream, with boiled eggs and potatoes." }
  - { name: Handkäs mit Musik, for: snack, diets: [vegetarian], about: "Sour-milk cheese under raw onion, vinegar and caraway." }
  - { name: Apfelwein, for: drink, about: "Flat, tart cider poured from a grey stoneware jug." }
sights:
  - { name: Römerberg, is: square, area: Altstadt, at: [50.1104, 8.6822], fame: 5, minutes: 60, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Gabled town hall and rebuilt lanes", about: "The old main square leads into a quarter reconstructed house by house in 2018." }
  - { name: Städel Museum, is: gallery, area: Sachsenhausen, at: [50.1032, 8.6740], fame: 5, minutes: 135, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "Seven centuries, Van Eyck to Richter", about: "A banker's bequest with Vermeer's Geographer and a modern hall under the lawn." }
  - { name: Main Tower, is: viewpoint, area: Altstadt, at: [50.1124, 8.6721], fame: 4, minutes: 50, tags: [views], setting: outdoor, price: 1, hours: "10:00-19:00; Apr-Oct 10:00-21:00", best: sunset, kids: great,
      why: "An open roof 200 metres up", about: "A public deck in the middle of the skyscrapers, closed in high wind." }
  - { name: Iron Bridge, aka: [Eiserner Steg], is: landmark, area: Altstadt, at: [50.1081, 8.6822], fame: 4, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The skyline from mid-river", about: "A footbridge first built by subscription in 1869." }
  - { name: Frankfurt Cathedral, aka: [Kaiserdom], is: church, area: Altstadt, at: [50.1106, 8.6852], fame: 4, minutes: 35, tags: [religion, history], setting: indoor, price: 0, hours: "09:00-18:00; Fr,Su 13:00-18:00",
      why: "Where emperors were chosen", about: "Holy Roman Emperors were elected, and later crowned, in this red sandstone church." }
  - { name: Kleinmarkthalle, is: market, area: Altstadt, at: [50.1128, 8.6835], fame: 4, minutes: 45, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Fr 08:00-18:00; Sa 08:00-16:00", best: morning,
      why: "Hot sausage and green-sauce herbs", about: "A 1950s food hall of some sixty stalls, with a wine stand upstairs." }
  - { name: Goethe House, is: museum, area: Altstadt, at: [50.1112, 8.6776], fame: 4, minutes: 70, tags: [history, art], setting: indoor, price: 2, hours: "10:00-18:00", kids: dull,
      why: "The room where Werther was written", about: "The poet's family home, rebuilt after the war with its own furniture." }
  - { name: Palmengarten, is: garden, area: Westend, at: [50.1232, 8.6580], fame: 4, minutes: 100, tags: [nature], setting: mixed, price: 1, hours: "09:00-16:00; Mar-Oct 09:00-18:00", kids: great,
      why: "Glasshouses, butterflies and boats", about: "A botanical garden of 1871 with playgrounds and a rowing pond." }
  - { name: Senckenberg Museum, aka: [Naturmuseum Senckenberg], is: museum, area: Westend, at: [50.1175, 8.6520], fame: 3, minutes: 110, tags: [science, animals], setting: indoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "A hall of dinosaur skeletons", about: "Natural history, including fossils from the Messel pit and an anaconda swallowing a capybara." }
  - { name: St Paul's Church, aka: [Paulskirche], is: landmark, area: Altstadt, at: [50.1112, 8.6808], fame: 3, minutes: 25, tags: [history], setting: indoor, price: 0, hours: "10:00-17:00", kids: dull,
      why: "Seat of Germany's first parliament", about: "The assembly of 1848 met in this oval hall." }
  - { name: Jewish Museum, aka: [Jüdisches Museum Frankfurt], is: museum, area: Altstadt, at: [50.1073, 8.6745], fame: 3, minutes: 90, tags: [history, religion], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "The Rothschilds and Anne Frank's family", about: "Two centuries of Jewish Frankfurt in a riverside mansion." }
  - { name: Old Sachsenhausen, is: nightlife, area: Sachsenhausen, at: [50.1055, 8.6905], fame: 3, minutes: 75, tags: [nightlife], setting: mixed, price: 0, hours: "18:00-01:00", best: evening, kids: no,
      why: "Cobbled lanes of cider pubs", about: "A few blocks of taverns that turn rowdy on Friday and Saturday." }
eateries:
  - { name: Apfelwein Wagner, area: Sachsenhausen, at: [50.1012, 8.6808], cuisine: [german], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", why: "Schnitzel with green sauce at long tables" }
  - { name: Zum Gemalten Haus, area: Sachsenhausen, at: [50.1015, 8.6806], cuisine: [german], price: 2, serves: [lunch, dinner], hours: "We-Su 11:00-22:00", why: "Cured pork in a cider house of murals" }
  - { name: Café Karin, area: Altstadt, at: [50.1116, 8.6779], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "09:00-17:00", why: "Long breakfasts near Goethe's door" }
  - { name: Saravanaa Bhavan, area: Altstadt, at: [50.1080, 8.6670], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-22:00", why: "Meat-free dosas on Kaiserstrasse" }
