name: Leipzig
depth: short
country: DE
region: europe
timeZone: Europe/Berlin
at: [51.3404, 12.3748]
categories: [city]
tagline: Bach, arcades and painters' mills
expect: >-
  An old trade-fair city where Bach worked for 27 years and where Monday marches began the end of East Germany.
  The centre is a kilometre across, and the factories along the western canals now hold studios. Most museums shut on Monday, and hotels fill for the book fair and the Whitsun goth festival.
highlights: [A motet beside Bach's grave, The colossal battle monument, Galleries in the cotton mill]
bestMonths: [5, 6, 7, 8, 9, 12]
nights: [2, 3]
climate:
  highC: [4, 5, 10, 15, 19, 23, 25, 25, 20, 14, 8, 5]
  lowC: [-2, -1, 1, 4, 9, 12, 14, 14, 10, 6, 2, -1]
  rainDays: [8, 7, 8, 6, 8, 8, 9, 8, 7, 7, 8, 8]
closingDays: Jan 1,Dec 24,Dec 25 off
transport: { mode: tram, kmh: 19, accessMinutes: 10, advice: "Trams circle the centre and nearly all call at the main station. Buy tickets in the LeipzigMOVE app or at the stop." }
areas:
  - { name: Zentrum, at: [51.3400, 12.3760], stay: true, about: "Churches and covered passages inside the ring." }
  - { name: Plagwitz, at: [51.3290, 12.3320], about: "Brick works and waterways." }
  - { name: Südvorstadt, at: [51.3230, 12.3735], stay: true, about: "Student streets running south." }
  - { name: Probstheida, at: [51.3120, 12.4130], about: "Part of the battlefield of 1813." }
hubs:
  - { name: Leipzig Hauptbahnhof, is: station, at: [51.3450, 12.3815], by: walk, minutes: 10, how: "Cross the ring road and follow Nikolaistrasse." }
  - { name: Leipzig/Halle Airport, is: airport, code: LEJ, at: [51.4215, 12.2215], by: train, minutes: 30, how: "The S-Bahn runs direct to Markt station." }
dishes:
  - { name: Leipziger Allerlei, for: meal, about: "Spring vegetables, properly with morels and crayfish." }
  - { name: a Leipziger Lerche, for: snack, diets: [vegetarian], about: "A marzipan tartlet invented when eating larks was banned." }
  - { name: Gose, for: drink, about: "Sour wheat beer brewed with salt and coriander." }
sights:
  - { name: St Thomas Church, aka: [Thomaskirche], is: church, area: Zentrum, at: [51.3393, 12.3726], fame: 5, minutes: 40, tags: [music, religion], setting: indoor, price: 0, hours: "Mo-Th 10:00-18:00; Fr 10:00-16:00; Sa 10:00-13:00; Su 12:00-17:00", everyDay: true,
      why: "Bach's workplace and grave", about: "His boys' choir still sings here in term time.", tip: "Motets are on Fridays at six and Saturdays at three, for a few euros." }
  - { name: Monument to the Battle of the Nations, aka: [Völkerschlachtdenkmal], is: landmark, area: Probstheida, at: [51.3123, 12.4132], fame: 5, minutes: 100, tags: [history, views], setting: mixed, price: 2, hours: "10:00-18:00; Nov-Mar 10:00-16:00", effort: moderate,
      why: "91 metres of brooding stone giants", about: "Five hundred steps climb the memorial to Napoleon's defeat." }
  - { name: St Nicholas Church, aka: [Nikolaikirche], is: church, area: Zentrum, at: [51.3404, 12.3786], fame: 5, minutes: 30, tags: [history, religion], setting: indoor, price: 0, hours: "Mo-Fr 11:00-17:00; Sa 11:00-16:00; Su 12:00-14:30",
      why: "Where the 1989 marches began", about: "Prayers for peace are still said on Mondays beneath the palm-topped columns." }
  - { name: Leipzig Zoo, is: zoo, area: Zentrum, at: [51.3487, 12.3715], fame: 4, minutes: 240, tags: [animals], setting: mixed, price: 3, hours: "09:00-17:00; Apr-Oct 09:00-18:00", kids: great, everyDay: true,
      why: "A boat ride through an indoor jungle", about: "All four kinds of great ape live near the Gondwanaland dome." }
  - { name: Bach Museum, is: museum, area: Zentrum, at: [51.3388, 12.3722], fame: 4, minutes: 70, tags: [music, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "Scores in his own handwriting", about: "A listening room offers every note he wrote." }
  - { name: Markt and Mädler Passage, aka: [Mädlerpassage], is: quarter, area: Zentrum, at: [51.3398, 12.3752], fame: 4, minutes: 50, tags: [architecture, shopping], setting: mixed, price: 0, hours: "24/7",
      why: "Rub Faust's shoe in a glass arcade", about: "Merchants' passages thread the blocks behind the Renaissance town hall." }
  - { name: Spinnerei, aka: [Leipziger Baumwollspinnerei], is: gallery, area: Plagwitz, at: [51.3280, 12.3200], fame: 4, minutes: 100, tags: [art], setting: mixed, price: 0, hours: "Tu-Sa 11:00-18:00", kids: dull,
      why: "A hundred studios in a cotton mill", about: "Neo Rauch and the New Leipzig School made their names here." }
  - { name: Museum of Fine Arts, aka: [Museum der bildenden Künste], is: gallery, area: Zentrum, at: [51.3423, 12.3757], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 1, hours: "Tu,Th-Su 10:00-18:00; We 12:00-20:00",
      why: "Cranach, Beckmann and a nude Beethoven", about: "The glass cube has rooms as tall as church naves." }
  - { name: Forum of Contemporary History, aka: [Zeitgeschichtliches Forum], is: museum, area: Zentrum, at: [51.3395, 12.3762], fame: 3, minutes: 80, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "Daily life and dissent in the GDR", about: "The story continues into the hard years after reunification." }
  - { name: Mendelssohn House, is: museum, area: Zentrum, at: [51.3365, 12.3850], fame: 3, minutes: 70, tags: [music], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Conduct a digital orchestra", about: "The composer's last flat has a floor above it devoted to his sister Fanny." }
  - { name: Panorama Tower, aka: [City-Hochhaus], is: viewpoint, area: Zentrum, at: [51.3376, 12.3793], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 1, hours: "10:00-21:00", best: sunset,
      why: "An open roof on the 31st floor", about: "Flooded coal pits glint on the southern horizon." }
  - { name: Clara Zetkin Park, is: park, area: Südvorstadt, at: [51.3300, 12.3580], fame: 2, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Buskers on the Sachsenbrücke", about: "Lawns merge into river forest that smells of wild garlic in spring." }
  - { name: KarLi, aka: [Karl-Liebknecht-Strasse], is: nightlife, area: Südvorstadt, at: [51.3260, 12.3735], fame: 3, minutes: 90, tags: [nightlife], setting: mixed, price: 0, hours: "18:00-01:00", best: evening, kids: dull,
      why: "Pubs under an East German neon sign", about: "Start where the lit-up family spoons its soup." }
eateries:
  - { name: Auerbachs Keller, area: Zentrum, at: [51.3395, 12.3755], cuisine: [german], price: 3, serves: [lunch, dinner], hours: "Th-Mo 12:00-22:00; Tu-We 17:00-22:00", book: advised, why: "Roulade in Goethe's student cellar" }
  - { name: Bayerischer Bahnhof, area: Südvorstadt, at: [51.3295, 12.3815], cuisine: [german], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Gose brewed in an 1840s terminus" }
  - { name: Zill's Tunnel, area: Zentrum, at: [51.3408, 12.3730], cuisine: [german], price: 2, serves: [lunch, dinner], hours: "11:30-22:30", why: "Saxon sauerbraten and dumplings" }
  - { name: Kaffeehaus Riquet, area: Zentrum, at: [51.3410, 12.3770], cuisine: [cafe], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "10:00-18:00", why: "Cake behind two copper elephants" }
