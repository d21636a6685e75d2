name: Nuremberg
aka: [Nürnberg, Nuernberg]
depth: short
country: DE
region: europe
timeZone: Europe/Berlin
at: [49.4525, 11.0775]
categories: [city]
tagline: An emperor's castle and a reckoning
expect: >-
  Inside five kilometres of walls, Nuremberg has been rebuilt on its medieval plan below a sandstone castle.
  Outside them are the Nazi rally grounds and the courtroom where the regime was tried. The Christmas market packs the town in Advent, and shops close on Sundays.
highlights: [Red roofs from the Imperial Castle, Courtroom 600, Finger-sized sausages off a beech fire]
bestMonths: [5, 6, 7, 8, 9, 12]
nights: [2, 3]
climate:
  highC: [3, 5, 10, 15, 20, 23, 25, 25, 20, 14, 8, 4]
  lowC: [-2, -2, 1, 4, 8, 12, 14, 13, 9, 5, 2, -1]
  rainDays: [9, 8, 9, 8, 10, 10, 10, 9, 8, 9, 9, 10]
closingDays: Dec 24,Dec 25 off
transport: { mode: metro, kmh: 22, accessMinutes: 10, advice: "Walk the old town, which slopes up to the castle. VGN tickets cover the U-Bahn, trams and buses to the outer sights." }
areas:
  - { name: Altstadt, at: [49.4535, 11.0770], stay: true, about: "The walled town on both banks of the Pegnitz." }
  - { name: Gostenhof, at: [49.4530, 11.0500], about: "A workers' district of cafés, west of the walls." }
  - { name: Dutzendteich, at: [49.4340, 11.1200], about: "Lakes and woods on the south-east edge of the city." }
hubs:
  - { name: Nuremberg Airport, is: airport, code: NUE, at: [49.4940, 11.0780], by: metro, minutes: 25, how: "The U2 reaches the main station in 13 minutes." }
  - { name: Nürnberg Hauptbahnhof, is: station, at: [49.4462, 11.0820], by: walk, minutes: 10, how: "Take the underpass to Königstrasse." }
dishes:
  - { name: Drei im Weggla, for: snack, about: "Three small marjoram sausages in a roll." }
  - { name: Schäufele, for: meal, about: "Pork shoulder on the blade, with crackling and a dumpling." }
  - { name: Elisenlebkuchen, for: snack, diets: [vegetarian], about: "Soft gingerbread made with nuts and hardly any flour." }
sights:
  - { name: Imperial Castle, aka: [Kaiserburg, Nuremberg Castle], is: castle, area: Altstadt, at: [49.4579, 11.0759], fame: 5, minutes: 110, tags: [history, views], setting: mixed, price: 2, hours: "10:00-16:00; Apr-Sep 09:00-18:00; Jan 1,Dec 31 off", kids: great, effort: moderate,
      why: "Where the emperors lodged", about: "A double chapel, a round tower and a well fifty metres deep on a rock above the town." }
  - { name: Hauptmarkt, is: square, area: Altstadt, at: [49.4539, 11.0773], fame: 5, minutes: 40, tags: [local-life, architecture, food], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "A gilded fountain and a noon clock show", about: "Stalls stand in front of the Frauenkirche on weekdays, and the Christmas market in Advent." }
  - { name: Nazi Party Rally Grounds, aka: [Reichsparteitagsgelände, Documentation Centre], is: museum, area: Dutzendteich, at: [49.4340, 11.1125], fame: 5, minutes: 150, tags: [history], setting: mixed, price: 1, hours: "10:00-18:00", kids: dull,
      why: "The stage sets of a dictatorship", about: "An exhibition in the unfinished Congress Hall, and a signed walk to the Zeppelin Field." }
  - { name: Nuremberg Trials Memorial, aka: [Memorium Nürnberger Prozesse], is: museum, area: Gostenhof, at: [49.4545, 11.0487], fame: 4, minutes: 110, tags: [history], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00", kids: dull,
      why: "The room where Göring was tried", about: "Courtroom 600, with a detailed audio-guided exhibition above it." }
  - { name: Germanic National Museum, aka: [Germanisches Nationalmuseum], is: museum, area: Altstadt, at: [49.4483, 11.0755], fame: 4, minutes: 135, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "The oldest surviving globe", about: "A vast collection of German art and craft around a Carthusian cloister." }
  - { name: Albrecht Dürer's House, is: museum, area: Altstadt, at: [49.4571, 11.0738], fame: 4, minutes: 55, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "The painter's home and print shop", about: "He lived in this timbered house from 1509 until his death." }
  - { name: St Lorenz, aka: [Lorenzkirche], is: church, area: Altstadt, at: [49.4510, 11.0783], fame: 4, minutes: 35, tags: [religion, art], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 13:00-15:30",
      why: "A carved Annunciation hung in mid-air", about: "Veit Stoss's limewood figures float beside a stone tabernacle as tall as the choir." }
  - { name: Weissgerbergasse, is: quarter, area: Altstadt, at: [49.4549, 11.0728], fame: 3, minutes: 35, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The timbered street the bombs missed", about: "Tanners' houses curve down towards the river and the Hangman's Bridge." }
  - { name: Toy Museum, aka: [Spielzeugmuseum], is: museum, area: Altstadt, at: [49.4547, 11.0744], fame: 3, minutes: 75, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Tin cars and dolls' kitchens", about: "The city's old export trade, with a playroom in the attic." }
  - { name: DB Railway Museum, aka: [DB Museum], is: museum, area: Altstadt, at: [49.4455, 11.0745], fame: 3, minutes: 110, tags: [science, history], setting: indoor, price: 2, hours: "Tu-Fr 09:00-17:00; Sa,Su 10:00-18:00", kids: great,
      why: "King Ludwig's gilded carriage", about: "Engines and models in the town where German railways began." }
  - { name: Tiergärtnertorplatz, is: square, area: Altstadt, at: [49.4575, 11.0741], fame: 3, minutes: 45, tags: [local-life, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Beer on the cobbles below the castle", about: "On warm nights people sit on the ground between the gate tower and a bronze hare." }
  - { name: Nuremberg Zoo, aka: [Tiergarten Nürnberg], is: zoo, area: Dutzendteich, at: [49.4500, 11.1395], fame: 2, minutes: 180, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great, effort: moderate, everyDay: true,
      why: "Animals in wooded sandstone quarries", about: "A spacious forest zoo with a manatee house." }
eateries:
  - { name: Bratwursthäusle, area: Altstadt, at: [49.4549, 11.0769], cuisine: [german], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:00-21:30", why: "Sausages by the half-dozen on pewter" }
  - { name: Zum Gulden Stern, area: Altstadt, at: [49.4485, 11.0692], cuisine: [german], price: 2, serves: [lunch, dinner], hours: "11:30-21:30", why: "A sausage kitchen dating from 1419" }
  - { name: Hausbrauerei Altstadthof, area: Altstadt, at: [49.4569, 11.0750], cuisine: [german], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-22:00", why: "Red beer and pork shoulder" }
  - { name: Heilig-Geist-Spital, area: Altstadt, at: [49.4528, 11.0793], cuisine: [german], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00", why: "A medieval almshouse over the river" }
